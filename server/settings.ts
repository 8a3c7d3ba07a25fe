import { emailField } from '@pawmanac/core/entities/fields';
import { parseInput } from '@pawmanac/core/entities/validate';
import { z } from 'zod';
import type { S3Settings } from './media/s3BlobStore';

const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  OPERATOR_EMAILS: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .pipe(z.array(emailField)),
  /** A number of proxy hops, or a comma-separated list of proxy addresses. */
  TRUST_PROXY: z.union([z.string().regex(/^\d+$/).transform(Number), z.string()]).optional(),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().optional(),
});

const s3SettingsSchema = z
  .object({
    S3_URL: z.url({ protocol: /^https?$/ }),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().min(1),
    S3_SECRET_ACCESS_KEY: z.string().min(1),
  })
  .transform((values): S3Settings => ({
    bucketUrl: values.S3_URL,
    region: values.S3_REGION,
    accessKeyId: values.S3_ACCESS_KEY_ID,
    secretAccessKey: values.S3_SECRET_ACCESS_KEY,
  }));

export type Settings = z.output<typeof settingsSchema> & { s3?: S3Settings };

/** Throws an error that names each missing or malformed setting. */
export function parseSettings(environment: NodeJS.ProcessEnv): Settings {
  const usesS3 = Object.keys(s3SettingsSchema.in.shape).some((name) => environment[name]);
  return {
    ...parseInput(settingsSchema, environment),
    s3: usesS3 ? parseInput(s3SettingsSchema, environment) : undefined,
  };
}
