alter table wages
  add column pay_starts_on date,
  add column earlier_pay jsonb not null default '[]';

-- A run keeps a copy of the wages that it used.
update payroll_runs set terms = jsonb_set(terms, '{wages}', to_jsonb(array(
  select '{"payStartsOn": null, "earlierPay": []}' || wage from jsonb_array_elements(terms -> 'wages') as wage)));
