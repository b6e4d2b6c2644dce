import { createContext, use, type Context } from 'react';
import type { Device } from '../device/device';
import { createApiClient, type ApiClient } from './client';
import { Login } from './login';

/** What lives as long as the app does. */
export interface Services {
  device: Device;
  login: Login;
  api: ApiClient;
  publicApi: ApiClient;
}

export function createServices(device: Device): Services {
  const publicApi = createApiClient(device.apiUrl);
  const login = new Login(device.secureStore, publicApi);
  void login.restoreTokens();
  return { device, login, publicApi, api: createApiClient(device.apiUrl, login.authorize) };
}

export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('The context has no provider');
  return value;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext);
}

export function useDevice(): Device {
  return useServices().device;
}
