import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { RequestError } from '@/services/api/client';
import type { ThunkExtra } from '../store';

type QueryError = Pick<RequestError, 'code' | 'message'>;

/** Sends a request with the session's axios client. */
export const sendRequest: BaseQueryFn<AxiosRequestConfig, unknown, QueryError> = async (
  config,
  { extra, signal },
) => {
  try {
    const { data } = await (extra as ThunkExtra).client.request<unknown>({ ...config, signal });
    return { data };
  } catch (error) {
    if (!(error instanceof RequestError)) throw error;
    return { error: { code: error.code, message: error.message } };
  }
};
