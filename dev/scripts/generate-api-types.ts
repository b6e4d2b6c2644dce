import { writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { createLocalParts } from '@kitesurf/kit/local-parts';
import { createServer } from '@kitesurf/server/server';
import generateTypes, { astToString } from 'openapi-typescript';

// Describing the routes opens no connection, so the database does not need to exist.
const { api } = await createServer(createLocalParts('postgres://localhost/unused', tmpdir()));
await api.ready();
const types = await generateTypes(JSON.stringify(api.swagger()), { defaultNonNullable: false });
await writeFile(new URL('../../app/src/api/schema.d.ts', import.meta.url), astToString(types));
await api.close();
