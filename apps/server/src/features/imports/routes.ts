import { cameraParamsSchema } from '@trail-camera/contract/cameras';
import { importQuerySchema, importResultSchema } from '@trail-camera/contract/imports';
import { MAX_IMAGE_BYTES } from '@trail-camera/contract/limits';
import type { Dependencies } from '../../dependencies';
import type { Api } from '../../http/api';
import { getAuthorizedCamera } from '../cameras';
import { importPicture } from './importPicture';

export function registerImportRoutes(api: Api, dependencies: Dependencies): void {
  const schema = {
    params: cameraParamsSchema,
    querystring: importQuerySchema,
    response: { 200: importResultSchema },
  };

  // A plugin scope keeps the binary parser away from every other route.
  void api.register(async (scope: Api) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
    scope.post('/api/cameras/:cameraId/imports', { schema, bodyLimit: MAX_IMAGE_BYTES }, async (request) => {
      const { userId, params, query, body } = request;
      const camera = await getAuthorizedCamera(
        dependencies.database,
        userId,
        params.cameraId,
        'picture:import',
      );
      const bytes = Buffer.isBuffer(body) ? body : Buffer.alloc(0);
      return importPicture(dependencies, camera, { fileName: query.fileName, bytes });
    });
  });
}
