import { applyDecorators } from '@nestjs/common';
import { DEFAULT_ALLOWANCES } from '@twofold/protocol';
import { plainToInstance, Transform, Type } from 'class-transformer';
import { IsIn, IsInt, IsOptional, IsUrl, Matches, Max, Min, validateSync } from 'class-validator';

const MODES = ['production', 'development', 'test'] as const;
const LOG_LEVELS = ['silent', 'fatal', 'error', 'warn', 'info', 'debug', 'trace'] as const;

const mustBe = (what: string): { message: string } => ({ message: `$property must be ${what}` });
const withoutEndSlash = (address: string): string => address.replace(/\/+$/, '');
const split = (list: string): string[] => list.split(/[\s,]+/).filter(Boolean);

function Parsed(parse: (text: string) => unknown): PropertyDecorator {
  return Transform(({ value }) => parse(String(value)));
}

function OneOf(choices: readonly string[]): PropertyDecorator {
  return applyDecorators(
    Parsed((text) => text.toLowerCase()),
    IsIn(choices, mustBe(`one of ${choices.join(', ')}`)),
  );
}

function WholeNumber(least: number, most?: number): PropertyDecorator {
  const options = mustBe(`a whole number ${most ? `from ${least} to ${most}` : `of at least ${least}`}`);
  return applyDecorators(
    Type(() => Number),
    IsInt(options),
    Min(least, options),
    Max(most ?? Number.MAX_SAFE_INTEGER, options),
  );
}

/** The server's settings, named as in the environment. */
export class Settings {
  @Matches(/^postgres(ql)?:\/\//, mustBe("PostgreSQL's address, such as postgresql://user:password@host/twofold"))
  readonly DATABASE_URL!: string;

  @Parsed(withoutEndSlash)
  @IsUrl(
    {
      protocols: ['http', 'https'],
      require_protocol: true,
      require_tld: false,
      disallow_auth: true,
      allow_fragments: false,
      allow_query_components: false,
    },
    mustBe('the address at which phones reach this server, such as https://twofold.example.org'),
  )
  readonly PUBLIC_URL!: string;

  @WholeNumber(0, 65_535)
  readonly PORT: number = 3000;

  @Matches(/^[\w.:-]+$/, mustBe('a host name or an IP address'))
  readonly HOST: string = '0.0.0.0';

  @OneOf(MODES)
  readonly NODE_ENV: (typeof MODES)[number] = 'production';

  @OneOf(LOG_LEVELS)
  readonly LOG_LEVEL: (typeof LOG_LEVELS)[number] = 'info';

  @Parsed((list) => split(list.toLowerCase()).map(withoutEndSlash))
  @Matches(/^https?:\/\/[^/?#*]+$/, {
    each: true,
    ...mustBe('origins such as http://localhost:8081, with commas between'),
  })
  readonly CORS_ORIGINS: string[] = [];

  @WholeNumber(0)
  readonly TRUSTED_PROXIES: number = 0;

  @WholeNumber(1)
  readonly RECORD_QUOTA_BYTES: number = DEFAULT_ALLOWANCES.recordQuotaBytes;

  @WholeNumber(1)
  readonly FILE_QUOTA_BYTES: number = DEFAULT_ALLOWANCES.fileQuotaBytes;

  @WholeNumber(1)
  readonly CALLS_PER_KEY_PER_MINUTE: number = DEFAULT_ALLOWANCES.callsPerKeyPerMinute;

  @WholeNumber(1)
  readonly OPEN_CALLS_PER_ADDRESS_PER_MINUTE: number = DEFAULT_ALLOWANCES.openCallsPerAddressPerMinute;

  @IsOptional()
  @Parsed((text) => text.toUpperCase())
  @Matches(/^[A-Z\d]{10}$/, mustBe('the ten letters and digits of an Apple team id'))
  readonly APPLE_TEAM_ID: string | null = null;

  @Parsed((list) => split(list.toUpperCase()))
  @Matches(/^[A-F\d]{2}(:[A-F\d]{2}){31}$/, {
    each: true,
    ...mustBe('SHA-256 fingerprints as keytool prints them, with commas between'),
  })
  readonly ANDROID_CERT_FINGERPRINTS: string[] = [];
}

/** A blank setting counts as unset. Throws one line that names every wrong one, and never its value. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const given = Object.keys(new Settings())
    .map((name) => [name, environment[name]?.trim()] as const)
    .filter(([, value]) => value);
  const settings = plainToInstance(Settings, Object.fromEntries(given));

  const faults = validateSync(settings, { stopAtFirstError: true }).flatMap(({ constraints = {} }) =>
    Object.values(constraints),
  );
  if (faults.length > 0) throw new Error(faults.join('; '));
  return settings;
}
