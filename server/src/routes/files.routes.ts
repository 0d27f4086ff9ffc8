import { ROLES } from '@emw/core/records/define';
import { FILE_HASH_HEADER } from '@emw/core/sync/wire';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { withUpload } from '../middleware/uploads';
import { locateFile, storedHashOf, storeUpload } from '../base/files/files';
import { IMAGE_TYPES } from '../base/files/inspect';
import { onFileArrived } from '../services/visits/files';
import { defineRoute } from './define';

export const fileRoutes = [
  defineRoute({
    method: 'post',
    path: '/files',
    access: ROLES,
    async handle(context) {
      const { dependencies, actor } = context;
      const { key, mime, size } = await withUpload(context, (upload) =>
        storeUpload(dependencies, actor.workspaceId, upload),
      );
      await onFileArrived(dependencies, actor.workspaceId, key);
      return { fileKey: key, mime, size };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/files/:key',
    access: ROLES,
    async handle({ dependencies, actor, request, response }) {
      const file = await locateFile(dependencies, actor.workspaceId, String(request.params.key));
      const hash = await storedHashOf(dependencies.files, file);
      const handle = await open(file.path);
      response.set({
        'Content-Type': file.mime,
        [FILE_HASH_HEADER]: hash,
        'Access-Control-Expose-Headers': FILE_HASH_HEADER,
        'Content-Length': String(file.size),
        'Content-Disposition': IMAGE_TYPES.includes(file.mime) ? 'inline' : 'attachment',
        'Content-Security-Policy': "default-src 'none'; sandbox",
      });
      await pipeline(handle.createReadStream(), response);
    },
  }),
];
