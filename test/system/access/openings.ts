// Everything here is open by decision. The tests in this folder treat all else as closed,
// so a new route, rule, table or amount is guarded until someone adds it to a list.

/** Routes that need no token, and what guards each. */
export const publicRoutes = {
  'GET /health': 'Tells nothing of any shop',
  'GET /openapi.json': 'Tells nothing of any shop',
  'GET /auth/options': 'Tells nothing of any shop',
  'POST /auth/signup': 'Throttled, and the operator can close it',
  'POST /auth/login': 'The password',
  'POST /auth/refresh': 'The refresh token',
  'POST /auth/logout': 'The refresh token',
  'POST /auth/hand-in': 'The refresh token, and then an owner’s review',
  'POST /auth/forgot': 'Answers alike for every email',
  'POST /auth/reset': 'A mailed code',
  'POST /auth/invitation': 'The invitation’s code',
  'POST /auth/join': 'The invitation’s code',
  'GET /book/location.js': 'The same script for every shop',
  'GET /book/:slug': 'Shows only what the shop publishes',
  'POST /book/:slug': 'Throttled, and makes only a request',
  'GET /pay/scripts/card.js': 'The same script for every shop',
  'GET /pay/:token': 'The link’s token',
  'POST /pay/:token': 'The link’s token',
  'GET /pay/:token/pdf': 'The link’s token',
  'GET /pay/:token/card': 'The link’s token',
  'POST /pay/:token/card': 'The link’s token, and throttled',
  'POST /hooks/phone/:shopId': 'The phone line’s signature',
};

/** Routes that name no one permission, and what guards each instead. */
export const signedInRoutes = {
  'GET /sync': 'Row policies',
  'GET /records/:entity': 'Row policies',
  'GET /photos/:id': 'Row policies',
  'GET /documents/:id/pdf': 'Row policies',
  'POST /documents/:id/send': 'Row policies',
  'POST /documents/:id/link': 'Row policies',
  'POST /outbox': 'Each item’s rule',
  'PUT /photos/:id': 'Only the photo’s author',
  'POST /jobs/:id/on-my-way': 'Only the job’s crew',
  'GET /alerts/push-token': 'This device’s own',
  'POST /auth/password': 'The current password',
  'POST /account/delete': 'The current password',
  'GET /deletion-terms': 'Tells nothing of any shop',
  'GET /users/:id/devices': 'Their own, or an owner',
  'DELETE /devices/:id': 'Their own, or an owner',
};

/** Tables of which a technician, with every switch on, may read some rows. */
export const technicianTables = [
  'addresses',
  'alerts',
  'appliances',
  'assignments',
  'commits',
  'connections',
  'conversations',
  'customers',
  'day_offs',
  'documents',
  'duplicate_checks',
  'job_notes',
  'jobs',
  'leads',
  'line_items',
  'part_movements',
  'parts',
  'photo_files',
  'photos',
  'price_items',
  'removals',
  'shops',
  'tax_rates',
  'text_messages',
  'time_entries',
  'users',
  'visits',
];

/** The amounts in those tables. All are selling prices, or follow from them. */
export const technicianAmounts = [
  'documents.balance_cents',
  'documents.deposit_cents',
  'documents.paid_cents',
  'documents.tax_cents',
  'documents.total_cents',
  'line_items.unit_cents',
  'parts.past_prices_cents',
  'parts.price_cents',
  'price_items.past_prices_cents',
  'price_items.price_cents',
];

/** Tables that belong to the server, and to no shop. */
export const serverTables = ['rate_limits', 'secrets'];

/** Tables that stay at a handful of rows for each shop. */
export const smallTables = ['connections', 'shops', 'tax_rates'];
