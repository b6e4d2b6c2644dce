import { verificationRequestSchema, verificationSchema } from '@kitesurf/domain/plus';
import type { Context } from '../../context';
import { NO_CONTENT, type Api } from '../../platform/http/api';
import { getVerification, requestVerification } from './requests';

export function registerVerificationRoutes(api: Api, { db }: Context): void {
  api.get(
    '/me/verification',
    {
      schema: {
        summary: "Get the state of the caller's verification",
        response: { 200: verificationSchema },
      },
    },
    ({ caller }) => getVerification(db, caller.riderId),
  );

  api.post(
    '/me/verification',
    {
      config: { access: 'plus' },
      schema: {
        summary: 'Ask for verification with a selfie',
        body: verificationRequestSchema,
        response: NO_CONTENT,
      },
    },
    ({ caller, body }) => requestVerification(db, caller, body.selfieId),
  );
}
