import { Module } from '@nestjs/common'
import { ConfigModule } from '@nestjs/config'
import { APP_FILTER, APP_GUARD } from '@nestjs/core'
import { ScheduleModule } from '@nestjs/schedule'
import { TypeOrmModule } from '@nestjs/typeorm'
import { LoggerModule } from 'nestjs-pino'
import { AuthGuard } from './auth/auth.guard.js'
import { type ServerConfig, serverConfig } from './config/server.config.js'
import { createDataSourceOptions } from './database/data-source.options.js'
import { ApiExceptionFilter } from './errors/api-exception.filter.js'
import { HealthModule } from './health/health.module.js'
import { createLoggerOptions } from './logging/logger.options.js'
import { MediaModule } from './media/media.module.js'
import { RateLimitGuard } from './rate-limit/rate-limit.guard.js'
import { RateLimitModule } from './rate-limit/rate-limit.module.js'
import { SyncModule } from './sync/sync.module.js'

@Module({
  imports: [
    ConfigModule.forRoot({ isGlobal: true, load: [serverConfig] }),
    LoggerModule.forRootAsync({
      inject: [serverConfig.KEY],
      useFactory: (config: ServerConfig) => ({
        pinoHttp: createLoggerOptions(config),
        // configureApp mounts the request logger instead. This module's middleware uses
        // AsyncLocalStorage, which slows every promise on Node 20.
        forRoutes: [],
      }),
    }),
    TypeOrmModule.forRootAsync({
      inject: [serverConfig.KEY],
      useFactory: createDataSourceOptions,
    }),
    ScheduleModule.forRoot(),
    RateLimitModule,
    SyncModule,
    MediaModule,
    HealthModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: ApiExceptionFilter },
    // Guards run in this order: RateLimitGuard reads the caller that AuthGuard sets.
    { provide: APP_GUARD, useClass: AuthGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
})
export class AppModule {}
