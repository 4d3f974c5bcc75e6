import Ajv2020 from 'ajv/dist/2020';
import {readFileSync} from 'node:fs';
import {parse} from 'yaml';
import {resolveFromRoot} from '../../dev/paths';

interface Operation {
  responses: Record<string, {$ref?: string}>;
}

export const openApiDocument: {
  paths: Record<string, Record<string, Operation>>;
} = parse(readFileSync(resolveFromRoot('docs/openapi.yaml'), 'utf8'));

const ajv = new Ajv2020({strict: false}).addSchema(openApiDocument, 'api');

function getResponsePointer(method: string, path: string, status: number) {
  const template = path
    .replace(/\?.*/, '')
    .replace(/^(\/v1\/counters\/)[^/]+/, '$1{counterId}');
  const operation = openApiDocument.paths[template]?.[method.toLowerCase()];
  if (status !== 200) {
    return '#/components/responses/Error';
  }
  const escapedTemplate = encodeURIComponent(template.replaceAll('/', '~1'));
  return (
    operation?.responses[status]?.$ref ??
    `#/paths/${escapedTemplate}/${method.toLowerCase()}/responses/${status}`
  );
}

/** Throws unless docs/openapi.yaml allows `body` as this request's response. */
export function assertDocumentedResponse(
  method: string,
  path: string,
  status: number,
  body: unknown,
): void {
  const pointer = getResponsePointer(method, path, status);
  if (!ajv.validate(`api${pointer}/content/application~1json/schema`, body)) {
    throw new Error(
      `${method} ${path} returned ${status} ${JSON.stringify(body)}: ${ajv.errorsText()}`,
    );
  }
}
