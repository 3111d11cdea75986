CREATE TYPE payment_plan AS ENUM ('month', 'year');
CREATE TYPE payment_status AS ENUM ('pending', 'paid', 'failed', 'expired');

CREATE TABLE payments (
    payment_id uuid PRIMARY KEY,
    station_id uuid NOT NULL REFERENCES stations ON DELETE CASCADE,
    plan payment_plan NOT NULL,
    amount_kopecks integer NOT NULL,
    status payment_status NOT NULL DEFAULT 'pending',
    sbp_payment_id text NOT NULL UNIQUE,
    pay_url text NOT NULL,
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    paid_at timestamptz,
    is_receipt_ready boolean NOT NULL DEFAULT false,
    -- When reconciliation next asks the gateway. Null once its answer can no longer change.
    next_check_at timestamptz DEFAULT now(),
    CHECK ((status = 'paid') = (paid_at IS NOT NULL))
);

CREATE INDEX payments_station_index ON payments (station_id, created_at);
CREATE INDEX payments_next_check_index ON payments (next_check_at) WHERE next_check_at IS NOT NULL;
-- Concurrent requests for one plan share one payment.
CREATE UNIQUE INDEX payments_pending_index ON payments (station_id, plan) WHERE status = 'pending';
