import { writeFile } from 'node:fs/promises';
import { NestFactory } from '@nestjs/core';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import { DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import { AppModule } from './app.module';
import { createExternalServices } from './config/external-services';
import { loadConfig } from './config/server-config';
import { exitWithError } from './errors/exit-with-error';

async function writeOpenApiFile(): Promise<void> {
  // Preview mode instantiates no provider, so nothing connects to these addresses.
  const config = loadConfig({
    DATABASE_URL: 'postgres://unused.invalid',
    SMTP_URL: 'smtp://unused.invalid',
    MAIL_FROM: 'unused@unused.invalid',
    PUBLIC_URL: 'https://unused.invalid',
    PORT: '0',
  });
  const app = await NestFactory.create(
    AppModule.forRoot(config, createExternalServices(config)),
    new FastifyAdapter(),
    {
      preview: true,
      logger: ['error'],
    },
  );
  const header = new DocumentBuilder()
    .setTitle('Punnet')
    .setVersion('1.0.0')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .build();
  const document = SwaggerModule.createDocument(app, header, {
    operationIdFactory: (_controllerName, methodName) => methodName,
  });
  await writeFile('openapi.json', `${JSON.stringify(document, null, 2)}\n`);
}

writeOpenApiFile().catch(exitWithError);
