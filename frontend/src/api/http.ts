import { API_VERSION, API_VERSION_HEADER } from '@aile-panosu/core';
import axios from 'axios';
import { REQUEST_TIMEOUT_MS } from './timeout';

export const http = axios.create({
  headers: { [API_VERSION_HEADER]: API_VERSION },
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  validateStatus: () => true,
});
