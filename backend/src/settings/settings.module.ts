import { Global, Module } from '@nestjs/common';
import { ConfigModule } from '@nestjs/config';
import { readSettings, Settings } from './settings';

@Global()
@Module({
  imports: [ConfigModule.forRoot()],
  providers: [
    { provide: Settings, useFactory: () => ConfigModule.envVariablesLoaded.then(() => readSettings(process.env)) },
  ],
  exports: [Settings],
})
export class SettingsModule {}
