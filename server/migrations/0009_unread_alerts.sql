create index on inbox (recipient_id, alert_id) where not read;
