-- Row-level security binds neither a superuser nor a table's owner, so every agency transaction
-- switches to this role. Roles belong to the cluster: another database may have created it.
DO $$
BEGIN
  IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'runcard_app') THEN
    CREATE ROLE runcard_app NOLOGIN;
  END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END $$;
--> statement-breakpoint
DO $$
BEGIN
  SET LOCAL ROLE runcard_app;
  RESET ROLE;
EXCEPTION WHEN insufficient_privilege THEN
  GRANT runcard_app TO CURRENT_USER;
END $$;
--> statement-breakpoint
GRANT USAGE ON SCHEMA public TO runcard_app;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO runcard_app;
--> statement-breakpoint
ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT USAGE ON SEQUENCES TO runcard_app;
