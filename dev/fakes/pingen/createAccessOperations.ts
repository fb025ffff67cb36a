import type { Request } from 'express';
import { createFakeId } from '../provider/createFakeId';
import type { OperationHandler, Reply } from '../provider/createOperationFactory';
import { fakePingenCredentials } from './credentials';
import { formatTimestamp } from './FakeLetter';
import { createPingenError } from './pingenSchemas';

const TOKEN_LIFETIME_SECONDS = 43_200;
const UPLOAD_LIFETIME_MS = 3_600_000;

/** Access tokens and signed uploads: what precedes the creation of a letter. */
export function createAccessOperations(getNow: () => Date, storageUrl: string) {
  const tokenExpiryTimesMs = new Map<string, number>();
  const uploads = new Map<string, { signature: string; file?: Buffer }>();

  const operations = {
    createToken(request) {
      const form = request.body as Record<string, string>;
      const isClient =
        form.grant_type === 'client_credentials' &&
        form.client_id === fakePingenCredentials.clientId &&
        form.client_secret === fakePingenCredentials.clientSecret;
      if (!isClient) return createPingenError(401, 'invalid_client');
      const token = createFakeId('token');
      tokenExpiryTimesMs.set(`Bearer ${token}`, getNow().getTime() + TOKEN_LIFETIME_SECONDS * 1000);
      const body = {
        token_type: 'Bearer',
        expires_in: TOKEN_LIFETIME_SECONDS,
        access_token: token,
      };
      return { status: 200, body };
    },

    createUpload() {
      const id = createFakeId('upload');
      const attributes = {
        url: `${storageUrl}/${id}`,
        url_signature: createFakeId('signature'),
        expires_at: formatTimestamp(new Date(getNow().getTime() + UPLOAD_LIFETIME_MS)),
      };
      uploads.set(attributes.url, { signature: attributes.url_signature });
      return { status: 200, body: { data: { id, type: 'file_uploads', attributes } } };
    },

    uploadFile(request) {
      if (request.get('Authorization')) return createPingenError(400, 'authorization_not_allowed');
      const upload = uploads.get(`${storageUrl}${request.path}`);
      if (!upload) return createPingenError(403, 'signature_mismatch');
      upload.file = request.body as Buffer;
      return { status: 200 };
    },
  } satisfies Record<string, OperationHandler>;

  return {
    operations,
    checkToken(request: Request): Reply | null {
      const expiresAtMs = tokenExpiryTimesMs.get(request.get('Authorization') ?? '') ?? 0;
      return expiresAtMs > getNow().getTime() ? null : createPingenError(401, 'unauthenticated');
    },
    findUploadedFile(url: string, signature: string): Buffer | undefined {
      const upload = uploads.get(url);
      return upload?.signature === signature ? upload.file : undefined;
    },
    revokeTokens: () => tokenExpiryTimesMs.clear(),
    deleteUploads: () => uploads.clear(),
  };
}

export type AccessOperations = ReturnType<typeof createAccessOperations>;
