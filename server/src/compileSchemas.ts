// Halves the cost of checking input. It must run before any schema is made.
import 'zod/compile';
