ALTER TABLE appointments ADD CONSTRAINT appointments_no_overlap
    EXCLUDE USING gist (professional_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (state IN ('requested', 'confirmed'));
