import type { RiderUpdate } from '@kitesurf/domain/rider';
import { addDays } from '@kitesurf/domain/time';
import type { ApiClient } from '@kitesurf/kit/api-client';
import { findCityId, signInRider, signUpRider } from '@kitesurf/kit/seed';
import { updateRiderByEmail } from '@kitesurf/server/admin/riders';
import type { Context } from '@kitesurf/server/context';

interface DemoRider {
  email: string;
  description: string;
  profile: RiderUpdate & { name: string };
}

export const DEMO_RIDERS = {
  ana: {
    email: 'ana@example.com',
    description: 'free rider, kitesurf',
    profile: { name: 'Ana Exemplo', level: 'intermediate', weightKg: 75, quiver: [7, 9, 12] },
  },
  marina: {
    email: 'marina@example.com',
    description: 'Plus rider',
    profile: { name: 'Marina Modelo', level: 'advanced', weightKg: 61 },
  },
  joao: {
    email: 'joao@example.com',
    description: 'Plus rider, wing foil',
    profile: { name: 'João Fictício', sport: 'wing', level: 'intermediate' },
  },
  theo: {
    email: 'theo@example.com',
    description: 'free rider, beginner',
    profile: { name: 'Theo Teste', weightKg: 82 },
  },
  moderator: {
    email: 'moderator@example.com',
    description: 'moderator',
    profile: { name: 'Dora Demo', level: 'advanced' },
  },
} satisfies Record<string, DemoRider>;

export type DemoClients = Record<keyof typeof DEMO_RIDERS, ApiClient>;

export async function createDemoRiders({ db, clock }: Context, baseUrl: string): Promise<void> {
  for (const { email, profile } of Object.values(DEMO_RIDERS)) {
    const rider = await signUpRider(baseUrl, { email, name: profile.name });
    await rider.patch('/me', {
      ...profile,
      bio: 'A fictional rider in the demo.',
      cityId: await findCityId(rider, 'Fortaleza'),
    });
  }
  await updateRiderByEmail(db, DEMO_RIDERS.moderator.email, { role: 'moderator' });
  for (const { email } of [DEMO_RIDERS.marina, DEMO_RIDERS.joao]) {
    await updateRiderByEmail(db, email, { plusExpiresAt: addDays(clock.now(), 365) });
  }
}

export async function signInDemoRiders(baseUrl: string): Promise<DemoClients> {
  const entries = Object.entries(DEMO_RIDERS).map(async ([key, { email }]) => [
    key,
    await signInRider(baseUrl, email),
  ]);
  return Object.fromEntries(await Promise.all(entries)) as DemoClients;
}
