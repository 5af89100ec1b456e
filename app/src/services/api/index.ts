import { ApiClient } from './client';

export { isTemporary } from './client';

export const api = new ApiClient();
