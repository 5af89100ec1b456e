import { ApiClient } from './client';

export { isTemporary, Unreachable } from './client';

export const api = new ApiClient();
