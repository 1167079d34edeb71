CREATE FUNCTION refuse_staff_log_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    RAISE EXCEPTION 'The staff log is append-only'
        USING ERRCODE = 'integrity_constraint_violation', CONSTRAINT = 'staff_log_append_only';
END $$;--> statement-breakpoint
CREATE TRIGGER staff_log_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON staff_log
    FOR EACH STATEMENT EXECUTE FUNCTION refuse_staff_log_change();--> statement-breakpoint
CREATE FUNCTION require_identity_for_licenses() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    -- With the state in WHERE, a plan made without statistics reads every approved row.
    IF (SELECT bool_and(kind = 'license') FILTER (WHERE state = 'approved')
        FROM credentials WHERE user_id = NEW.user_id) THEN
        RAISE EXCEPTION 'An approved license needs an approved identity'
            USING ERRCODE = 'check_violation', CONSTRAINT = 'credentials_license_needs_identity';
    END IF;
    RETURN NULL;
END $$;--> statement-breakpoint
-- Checked at commit, since revoking or replacing an identity takes several statements.
CREATE CONSTRAINT TRIGGER credentials_license_needs_identity
    AFTER INSERT OR UPDATE OF state ON credentials DEFERRABLE INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION require_identity_for_licenses();
--> statement-breakpoint
-- A reviewer's cases are nearly all decided. Without knowing so, "mine" walks the whole queue.
CREATE STATISTICS cases_reviewer_statistics (mcv) ON reviewer_id, is_waiting FROM cases;
