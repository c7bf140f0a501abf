DROP TABLE purchases, media_quotas;
