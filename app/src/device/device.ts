import type { Bounds, Point } from '@kitesurf/domain/geo';
import type { LocalDate } from '@kitesurf/domain/local-time';
import type { MediaKind } from '@kitesurf/domain/media';
import type { Notification } from '@kitesurf/domain/notification';
import type { ComponentType, RefObject } from 'react';
import type { View } from 'react-native';
import type { Billing } from './billing';

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Position extends Point {
  accuracyMetres: number;
}

/** Foreground only, one reading at a time. */
export interface LocationService {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** An `approximate` position may be a few minutes old. */
  getPosition(accuracy: 'approximate' | 'precise'): Promise<Position>;
}

export interface UploadRequest {
  fileUri: string;
  url: string;
  headers: Record<string, string>;
  onProgress: (fraction: number) => void;
}

export interface MediaService {
  /** Returns the URI of a smaller copy. A photo becomes a JPEG. */
  compressFile(uri: string, kind: MediaKind): Promise<string>;
  /** Posts the file as the multipart part `file`. */
  uploadFile(request: UploadRequest): Promise<{ status: number; body: string }>;
}

export interface SharingService {
  shareLink(url: string): Promise<void>;
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
  /** Shares a PNG of the view with exactly this size in pixels. */
  shareView(
    viewRef: RefObject<View | null>,
    size: { width: number; height: number },
  ): Promise<void>;
}

export interface NotificationService {
  /** Prompts only if the rider has not answered before. */
  requestPermission(): Promise<void>;
  /** Null where remote push is unavailable. */
  getPushToken(): Promise<string | null>;
  showNotification(notification: Notification): Promise<void>;
  dismissAll(): Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(onTap: (path: string) => void): () => void;
}

export interface MapMarker extends Point {
  id: string;
  title: string;
  /** Short text drawn on the marker, in dark ink. */
  label: string;
  color: string;
}

export interface MapProps {
  /** The initial view. */
  center: Point;
  spanDegrees: number;
  markers: MapMarker[];
  /** A static map ignores gestures, so that it does not trap the scrolling of its page. */
  isStatic?: boolean;
  onMarkerPress?: (id: string) => void;
  onPress?: (point: Point) => void;
  onLongPress?: (point: Point) => void;
  onBoundsChange?: (bounds: Bounds) => void;
}

/** Wall-clock text with no time zone: `YYYY-MM-DD` or `HH:mm`. */
export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  minDate?: LocalDate;
  maxDate?: LocalDate;
  onChange: (value: string) => void;
}

/** Everything that differs between a phone and the development browser. */
export interface Device {
  apiUrl: string;
  secureStore: SecureStore;
  location: LocationService;
  media: MediaService;
  sharing: SharingService;
  notifications: NotificationService;
  openSettings(): Promise<void>;
  /** Removes the pictures, picked files and exports that the signed-out rider left behind. */
  clearCachedFiles(): Promise<void>;
  MapView: ComponentType<MapProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Without it, the app says that purchases are unavailable. */
  billing?: Billing;
}
