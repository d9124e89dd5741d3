import { NestFactory } from '@nestjs/core'
import {
  DocumentBuilder,
  type OpenAPIObject,
  type StandardSchemaConversionResult,
  SwaggerModule,
} from '@nestjs/swagger'
import { z } from 'zod'
import { AppModule } from '../app.module.js'

/** Needs no configuration or database: preview mode instantiates no provider. */
export async function createOpenApiDocument(): Promise<OpenAPIObject> {
  const app = await NestFactory.create(AppModule, {
    preview: true,
    logger: ['error'],
  })
  const baseDocument = new DocumentBuilder()
    .setOpenAPIVersion('3.1.0')
    .setTitle('Sayline sync API')
    .setDescription(
      'Syncs phrases and recordings between devices. String lengths count UTF-16 code units.'
    )
    .setVersion('1.0.0')
    .addSecurity('syncKey', {
      type: 'http',
      scheme: 'bearer',
      description: 'The 256-bit sync key, as 64 hexadecimal digits.',
    })
    .addSecurity('installId', {
      type: 'apiKey',
      in: 'header',
      name: 'X-Install-Id',
      description: 'The UUID of this installation of the app.',
    })
    .build()
  const document = SwaggerModule.createDocument(app, baseDocument, {
    operationIdFactory: (_controllerName, methodName) => methodName,
    standardSchemaConverter: convertNamedSchema,
  })
  await app.close()
  return document
}

/** Converts a schema that has an `id` to a reference to the component of that name. */
function convertNamedSchema(
  schema: unknown
): StandardSchemaConversionResult | undefined {
  if (!(schema instanceof z.ZodType) || !schema.meta()?.id) {
    return undefined
  }
  // zod inlines the root schema and names only the nested ones, hence the array.
  const { items, definitions } = z.toJSONSchema(z.array(schema), {
    target: 'openapi-3.0',
    io: 'input',
  })
  return { schema: items, components: definitions as Record<string, unknown> }
}
