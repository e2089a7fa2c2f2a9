export default /* sql */ `
-- It stays NULL while a workout is active, so that ticks remain heap-only updates.
ALTER TABLE workouts ADD feed_revision integer
  GENERATED ALWAYS AS (CASE WHEN status <> 'active' THEN revision END) STORED;
CREATE INDEX ON workouts (user_id, feed_revision, id) WHERE feed_revision IS NOT NULL;
CREATE INDEX ON cards (user_id, revision, id);
DROP INDEX cards_user_id_idx;

-- A dump holds no row of a materialized view, so pg_restore generates a new id.
CREATE MATERIALIZED VIEW database_instance AS SELECT gen_random_uuid() AS id;

-- PostgreSQL empties an unlogged table on failover and on recovery from a physical backup.
CREATE UNLOGGED TABLE database_epochs (
  instance_id uuid NOT NULL,
  database_oid oid NOT NULL,
  epoch uuid NOT NULL DEFAULT gen_random_uuid(),
  PRIMARY KEY (instance_id, database_oid)
);
INSERT INTO database_epochs (instance_id, database_oid)
  SELECT id, oid FROM database_instance, pg_database WHERE datname = current_database();
`;
