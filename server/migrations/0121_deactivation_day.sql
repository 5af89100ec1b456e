alter table users add column deactivated_on date;
