-- Stores a batch and everything that follows from its new attempts, in one round trip.
-- Returns the ids of the attempts that were not stored before.
WITH owner AS (
    -- The row lock serialises uploads of one account, and its deletion.
    SELECT id FROM users WHERE id = :user_id FOR NO KEY UPDATE
),
batch AS (
    SELECT * FROM json_to_recordset(CAST(:batch AS json)) AS batch (
        batch_index integer, id uuid, question_id text, chosen_index smallint, correct boolean,
        ms_taken integer, mode text, created_at timestamptz, study_day date, is_in_order boolean
    )
),
inserted AS (
    INSERT INTO attempts (user_id, id, question_id, chosen_index, correct, ms_taken, mode, created_at)
    SELECT owner.id, batch.id, question_id, chosen_index, correct, ms_taken, mode, created_at
    FROM owner, batch
    ON CONFLICT DO NOTHING
    RETURNING user_id, id
),
new_attempts AS (
    SELECT * FROM inserted JOIN batch USING (id)
),
progress AS (
    INSERT INTO question_progress AS stored (
        user_id, question_id, chosen_index, correct, answered_at,
        answered_in_order_at, last_correct_at, attempt_count
    )
    SELECT DISTINCT ON (question_id)
        user_id, question_id, chosen_index, correct, created_at,
        max(created_at) FILTER (WHERE is_in_order) OVER same_question,
        max(created_at) FILTER (WHERE correct) OVER same_question,
        count(*) OVER same_question
    FROM new_attempts
    WINDOW same_question AS (PARTITION BY question_id)
    ORDER BY question_id, created_at DESC, batch_index DESC
    ON CONFLICT (user_id, question_id) DO UPDATE SET
        chosen_index = CASE WHEN excluded.answered_at >= stored.answered_at
            THEN excluded.chosen_index ELSE stored.chosen_index END,
        correct = CASE WHEN excluded.answered_at >= stored.answered_at
            THEN excluded.correct ELSE stored.correct END,
        answered_at = greatest(stored.answered_at, excluded.answered_at),
        answered_in_order_at = greatest(stored.answered_in_order_at, excluded.answered_in_order_at),
        last_correct_at = greatest(stored.last_correct_at, excluded.last_correct_at),
        attempt_count = stored.attempt_count + excluded.attempt_count
),
days AS (
    INSERT INTO study_days (user_id, day)
    SELECT DISTINCT user_id, study_day FROM new_attempts
    ON CONFLICT DO NOTHING
),
review AS (
    INSERT INTO review_items AS stored (user_id, question_id, reason, added_at)
    SELECT user_id, question_id, 'wrong', min(created_at)
    FROM new_attempts WHERE NOT correct
    GROUP BY user_id, question_id
    ON CONFLICT (user_id, question_id) DO UPDATE SET reason = 'wrong' WHERE stored.reason <> 'wrong'
)
SELECT id FROM inserted
