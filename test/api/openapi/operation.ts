import type { z } from 'zod';

export interface Operation {
  summary: string;
  /** Defaults to 200 with a reply and 204 without. */
  status?: number;
  isPublic?: boolean;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** Defaults to JSON. */
  bodyType?: string;
  reply?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  replyType?: string;
}

/** By `METHOD /path`, in Express's path syntax. */
export type Operations = Record<string, Operation>;
