CREATE SCHEMA sandbox;
CREATE TABLE public.ad_tickets (
    user_id uuid NOT NULL,
    id uuid NOT NULL,
    ready_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE SEQUENCE public.attempt_serials
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
    CYCLE;
CREATE TABLE public.card_attempts (
    id uuid NOT NULL,
    operation text NOT NULL,
    subject_id uuid NOT NULL,
    card_hash text NOT NULL,
    status text NOT NULL,
    terminal text NOT NULL,
    reference text,
    nonce text,
    challenge text,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT card_attempts_operation_check CHECK ((operation = ANY (ARRAY['LOAD'::text, 'DEBIT'::text]))),
    CONSTRAINT card_attempts_status_check CHECK ((status = ANY (ARRAY['OPEN'::text, 'LANDED'::text, 'NOT_LANDED'::text, 'UNKNOWN'::text])))
);
CREATE TABLE public.idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    fingerprint text,
    subject_id uuid,
    status_code integer,
    reply text,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.orders (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    user_id uuid NOT NULL,
    product_id text NOT NULL,
    product_names jsonb NOT NULL,
    amount integer NOT NULL,
    validity_days integer NOT NULL,
    recipient_phone text,
    card_number text,
    pay_with text NOT NULL,
    status text NOT NULL,
    refusal text,
    attempt_id uuid,
    balance_after integer,
    created_at timestamp with time zone NOT NULL,
    paid_at timestamp with time zone,
    due_at timestamp with time zone,
    CONSTRAINT orders_amount_check CHECK ((amount > 0)),
    CONSTRAINT orders_pay_with_check CHECK ((pay_with = ANY (ARRAY['CARD'::text, 'REWARD_CASH'::text]))),
    CONSTRAINT orders_status_check CHECK ((status = ANY (ARRAY['CREATED'::text, 'RESERVED'::text, 'DEBITING'::text, 'PAID'::text, 'ISSUED'::text, 'CANCELLED'::text])))
);
ALTER TABLE public.orders ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.orders_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.outbox (
    id bigint NOT NULL,
    phone text NOT NULL,
    text text NOT NULL,
    due_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
ALTER TABLE public.outbox ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.outbox_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.payments (
    id uuid NOT NULL,
    recharge_id uuid NOT NULL,
    payer_id uuid NOT NULL,
    method text NOT NULL,
    charged integer NOT NULL,
    reward_part integer NOT NULL,
    status text NOT NULL,
    waiting_for text,
    approval_url text,
    refusal text,
    reference text,
    certificate_remainder integer,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    due_at timestamp with time zone,
    CONSTRAINT payments_charged_check CHECK ((charged >= 0)),
    CONSTRAINT payments_status_check CHECK ((status = ANY (ARRAY['PENDING'::text, 'CANCELLING'::text, 'PAID'::text, 'FAILED'::text])))
);
CREATE TABLE public.quotas (
    key text NOT NULL,
    used integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.recharges (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    user_id uuid NOT NULL,
    payer_id uuid NOT NULL,
    request_id uuid,
    card_number text,
    card_type text NOT NULL,
    card_balance integer NOT NULL,
    card_max_balance integer,
    amount integer NOT NULL,
    reward_part integer NOT NULL,
    method text NOT NULL,
    status text NOT NULL,
    payment_id uuid,
    attempt_id uuid,
    balance_after integer,
    created_at timestamp with time zone NOT NULL,
    paid_at timestamp with time zone,
    refund_at timestamp with time zone,
    refund_reason text,
    loaded_at timestamp with time zone,
    CONSTRAINT recharges_amount_check CHECK ((amount > 0)),
    CONSTRAINT recharges_check CHECK (((reward_part >= 0) AND (reward_part <= amount))),
    CONSTRAINT recharges_status_check CHECK ((status = ANY (ARRAY['CREATED'::text, 'PAID'::text, 'LOADING'::text, 'LOADED'::text, 'FAILED'::text, 'REFUNDED'::text])))
);
ALTER TABLE public.recharges ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.recharges_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.refunds (
    id uuid NOT NULL,
    status text NOT NULL,
    tries integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    done_at timestamp with time zone,
    due_at timestamp with time zone,
    CONSTRAINT refunds_status_check CHECK ((status = ANY (ARRAY['PENDING'::text, 'DONE'::text, 'STUCK'::text])))
);
CREATE TABLE public.request_blocks (
    payer_id uuid NOT NULL,
    requester_hash text NOT NULL
);
CREATE TABLE public.requests (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    requester_id uuid NOT NULL,
    payer_phone text,
    card_number text NOT NULL,
    card_type text NOT NULL,
    card_balance integer NOT NULL,
    card_max_balance integer,
    amount integer NOT NULL,
    message text,
    status text NOT NULL,
    reason text,
    paying boolean DEFAULT false NOT NULL,
    recharge_id uuid,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    reminded_at timestamp with time zone,
    paid_at timestamp with time zone,
    ended_at timestamp with time zone,
    CONSTRAINT requests_amount_check CHECK ((amount > 0)),
    CONSTRAINT requests_status_check CHECK ((status = ANY (ARRAY['SENT'::text, 'PAID'::text, 'DECLINED'::text, 'EXPIRED'::text, 'LOADED'::text])))
);
ALTER TABLE public.requests ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.requests_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.resolutions (
    id bigint NOT NULL,
    case_id uuid NOT NULL,
    kind text NOT NULL,
    outcome text NOT NULL,
    operator text NOT NULL,
    note text NOT NULL,
    at timestamp with time zone NOT NULL
);
ALTER TABLE public.resolutions ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.resolutions_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.reward_entries (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    user_id uuid NOT NULL,
    delta integer NOT NULL,
    reason text NOT NULL,
    source_id uuid,
    at timestamp with time zone NOT NULL,
    CONSTRAINT reward_entries_delta_check CHECK ((delta <> 0)),
    CONSTRAINT reward_entries_reason_check CHECK ((reason = ANY (ARRAY['AD'::text, 'CHECKIN'::text, 'SPEND'::text, 'REFUND'::text])))
);
ALTER TABLE public.reward_entries ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.reward_entries_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.sessions (
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    phone_hash text NOT NULL,
    code_hash text,
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id uuid NOT NULL,
    phone text,
    display_name text,
    language text NOT NULL,
    reward_cash integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL,
    deleted_at timestamp with time zone,
    CONSTRAINT users_reward_cash_check CHECK ((reward_cash >= 0))
);
CREATE TABLE public.vouchers (
    id uuid NOT NULL,
    code text NOT NULL,
    used boolean DEFAULT false NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    due_at timestamp with time zone
);
CREATE TABLE public.wallet_items (
    user_id uuid NOT NULL,
    items json NOT NULL,
    applied json NOT NULL
);
CREATE TABLE sandbox.charges (
    order_id text NOT NULL,
    seq bigint NOT NULL,
    method text,
    amount integer NOT NULL,
    status text NOT NULL,
    reason text,
    account text,
    remainder integer,
    quirk text,
    code_hash text,
    tries integer DEFAULT 0 NOT NULL,
    return_url text,
    created_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone
);
ALTER TABLE sandbox.charges ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME sandbox.charges_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE sandbox.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE sandbox.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE sandbox.messages (
    seq bigint NOT NULL,
    phone_hash text NOT NULL,
    sealed bytea NOT NULL
);
ALTER TABLE sandbox.messages ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME sandbox.messages_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE sandbox.settings (
    only_row boolean DEFAULT true NOT NULL,
    secret text NOT NULL,
    clock_offset bigint DEFAULT 0 NOT NULL
);
CREATE TABLE sandbox.stock (
    order_id text NOT NULL,
    product_id text,
    code text,
    status text NOT NULL
);
INSERT INTO public.card_attempts VALUES
	('82693233-61ce-4a9e-bfd4-db9e36d6da7e', 'LOAD', 'a383cdea-7982-4f34-8b03-afbeb7f5be8c', 'SmWnztK24dv1F9IZ_JM65e2OQWKvaYorQVNts9wq6t8', 'OPEN', '999900000000000000000001', '{"operation":"LOAD","cardNumber":"9999010000000054","amount":10000,"terminal":"999900000000000000000001","initReply":"1000004E20089999010000000054000000028B70EDF63ABE24A508B9BF35","counter":2}', 'EC5ACCCEF6CAA12032F11F9D9D5E76AD', '907A000021EC5ACCCEF6CAA12032F11F9D9D5E76AD0299990000000000000000000100002710', '2027-03-02 01:00:00+00'),
	('b6f0eb46-7a18-40fa-aae5-c271685cf70d', 'LOAD', '44477940-dd33-4529-be6b-1ab0ef44fd80', 'buj-rmtGDEEflBUEXHDaZaHPinl7TouFBLmcw7Pp3Ps', 'LANDED', '999900000000000000000002', NULL, NULL, NULL, '2027-03-02 01:00:00+00'),
	('d8b0c14e-8648-496f-911d-7c3d539dc86e', 'LOAD', 'c473f46b-90af-477f-9305-e85ef49e8d30', 'TbklnX34M50HLledMRXla28oQA0rxwT01gB20zegZ2s', 'OPEN', '999900000000000000000003', '{"operation":"LOAD","cardNumber":"9999010000006735","amount":10000,"terminal":"999900000000000000000003","initReply":"1000004E200899990100000067350000000251F77BA6231BFA0EF205F2F5","counter":2}', '8FCC97F3FBF859ECA0803D81F5C3F1E1', '907A0000218FCC97F3FBF859ECA0803D81F5C3F1E10299990000000000000000000300002710', '2027-03-09 01:00:00+00'),
	('14114e06-5d87-423b-982a-62ed13cb98d3', 'LOAD', 'fc7491d7-370d-46e2-ac4b-eccba1f317d1', 'dtiwn89FYP_9TG8Cp8RRUtjNRbsDP5U4vgF6erFln2s', 'OPEN', '999900000000000000000004', '{"operation":"LOAD","cardNumber":"9999010000006737","amount":10000,"terminal":"999900000000000000000004","initReply":"1000004E2008999901000000673700000002008A59F44A2C339A884E1894","counter":2}', '8C3BD28816AB14C82FE0C352E07CA805', '907A0000218C3BD28816AB14C82FE0C352E07CA8050299990000000000000000000400002710', '2027-03-09 01:00:00+00'),
	('0dfc04ee-5afd-44d0-a56c-d415f6b73da2', 'LOAD', 'f4826ec0-6314-4075-a7e7-abcf0df4d0cf', 'xJ9zAkEXAbqLd1r2PVhL3csXsWbx2sghv1VAxHVDv14', 'UNKNOWN', '999900000000000000000005', '{"operation":"LOAD","cardNumber":"9999010000006860","amount":10000,"terminal":"999900000000000000000005","initReply":"1000004E20089999010000006860000000024F1641F0CEBA42769E37F70D","counter":2}', NULL, NULL, '2027-03-09 01:00:00+00'),
	('9486bcbe-7043-431b-8996-4bf4a0b1c841', 'LOAD', '49dfb102-d4cb-458f-9db2-bdcb248d73ac', 'LhSez9gpadCmQbeA0bEYglFYIx6nV66y9QgGst_AJDU', 'LANDED', '999900000000000000000006', NULL, NULL, NULL, '2027-03-09 01:00:00+00'),
	('0e89571f-dce3-4362-96a1-94147040934d', 'LOAD', '239ce406-c7ba-4ae5-a9cf-3207c8cad60c', 'RpsDy4wwaIacZYdZcWUz0tc7H0C87YjqoiHq50wUx6s', 'LANDED', '999900000000000000000007', NULL, NULL, NULL, '2027-03-09 01:00:00+00'),
	('67e5c94f-29fe-46cf-8114-109eeab76a7f', 'DEBIT', '47e99cf6-65c6-4655-883c-7292a1c0c7bc', 'eaq4iBieExJTKILfL5DSNHjk6E50B3Zc0TXtQwnaQ0M', 'OPEN', '999900000000000000000008', '{"operation":"DEBIT","cardNumber":"9999010000007128","amount":3000,"terminal":"999900000000000000000008","initReply":"100100004E2008999901000000712800000002E9E2A7C0","counter":2}', 'D70EDB272FA8D3A7BF833CD6FF0261B6', '907A000021D70EDB272FA8D3A7BF833CD6FF0261B60199990000000000000000000800000BB8', '2027-03-09 01:00:00+00');
INSERT INTO public.idempotency_keys VALUES
	('c65d0356-8d88-4952-adc5-c820be94d0da', '5e1df65a-c79e-4670-b14f-063811642686', 'Z1vqEq1KFzcphB0EvqMdO2UDU2SSdwanczJZK-BvuQQ', 'b1b4f7ed-a607-45bf-8885-031297338a1e', 200, '{"id":"b1b4f7ed-a607-45bf-8885-031297338a1e","userId":"c65d0356-8d88-4952-adc5-c820be94d0da","role":"SELF","requestId":null,"cardId":"5d96a3cc-929e-8d54-836f-47268efbe69d","card":{"type":"TMONEY","number":"9999010000000050","masked":"•••• 0050"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-02T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('c65d0356-8d88-4952-adc5-c820be94d0da', '3a318a97-66f5-4848-ad0a-c8f2989ea23a', 'dsWBtTcu1V9Cmhy9c_mjTXD3ZxiGBpujRsyNUbUGaJU', 'd4466da0-ff12-4bd6-ae66-200cea99c4ae', 200, '{"id":"b1b4f7ed-a607-45bf-8885-031297338a1e","userId":"c65d0356-8d88-4952-adc5-c820be94d0da","role":"SELF","requestId":null,"cardId":"5d96a3cc-929e-8d54-836f-47268efbe69d","card":{"type":"TMONEY","number":"9999010000000050","masked":"•••• 0050"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-D4466DA0","payment":{"id":"d4466da0-ff12-4bd6-ae66-200cea99c4ae","rechargeId":"b1b4f7ed-a607-45bf-8885-031297338a1e","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-02T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-02T01:00:00.000Z","paidAt":"2027-03-02T01:00:00.000Z","refundAt":"2027-03-03T01:00:00.000Z","loadedAt":null}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('e9689e69-91f0-4d4a-9e65-49325501f25a', '88662167-130d-4088-aeac-bf8d71889fda', 'wArl9ClAb5yN-pE8OUeBFyHA9IpIj8CktxpAm2LhaUY', '22c4b502-aa8d-49ad-87ca-5e75712bc814', 200, '{"id":"22c4b502-aa8d-49ad-87ca-5e75712bc814","userId":"e9689e69-91f0-4d4a-9e65-49325501f25a","role":"SELF","requestId":null,"cardId":"a55a559c-52f1-8a36-8b14-2fd93977553b","card":{"type":"TMONEY","number":"9999010000000052","masked":"•••• 0052"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-02T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('e9689e69-91f0-4d4a-9e65-49325501f25a', '55cac883-d391-4719-b962-ef76201c278e', '35PXyEUVwCgADauUdjfrRthzUZuqtCMF1YYFu85IaJ4', 'f5061408-bcf6-421b-b8bc-9452ad343c50', 200, '{"id":"22c4b502-aa8d-49ad-87ca-5e75712bc814","userId":"e9689e69-91f0-4d4a-9e65-49325501f25a","role":"SELF","requestId":null,"cardId":"a55a559c-52f1-8a36-8b14-2fd93977553b","card":{"type":"TMONEY","number":"9999010000000052","masked":"•••• 0052"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-F5061408","payment":{"id":"f5061408-bcf6-421b-b8bc-9452ad343c50","rechargeId":"22c4b502-aa8d-49ad-87ca-5e75712bc814","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-02T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-02T01:00:00.000Z","paidAt":"2027-03-02T01:00:00.000Z","refundAt":"2027-03-03T01:00:00.000Z","loadedAt":null}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('d92b3dc1-7c6a-4fb0-872e-3256bb4516e5', 'c513dbf7-6b39-4ff8-a8b1-f5d65d84394d', 'cZbbMbUTjg_uv5ojzb-2ER1mHQBM2cLn8eHVaws8AbQ', 'a383cdea-7982-4f34-8b03-afbeb7f5be8c', 200, '{"id":"a383cdea-7982-4f34-8b03-afbeb7f5be8c","userId":"d92b3dc1-7c6a-4fb0-872e-3256bb4516e5","role":"SELF","requestId":null,"cardId":"a8ca3b1f-53b4-8e21-8cf8-1e82bb65fd60","card":{"type":"TMONEY","number":"9999010000000054","masked":"•••• 0054"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-02T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('d92b3dc1-7c6a-4fb0-872e-3256bb4516e5', '6ad6abf3-93a8-4793-b479-1fd92319612e', 'lO5tlNO9rKjpa876GgPx6pqnjhN_E8zy1El74WRRdsk', 'b3422bf1-364d-44cf-ac39-20f682775c5d', 200, '{"id":"a383cdea-7982-4f34-8b03-afbeb7f5be8c","userId":"d92b3dc1-7c6a-4fb0-872e-3256bb4516e5","role":"SELF","requestId":null,"cardId":"a8ca3b1f-53b4-8e21-8cf8-1e82bb65fd60","card":{"type":"TMONEY","number":"9999010000000054","masked":"•••• 0054"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-B3422BF1","payment":{"id":"b3422bf1-364d-44cf-ac39-20f682775c5d","rechargeId":"a383cdea-7982-4f34-8b03-afbeb7f5be8c","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-02T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-02T01:00:00.000Z","paidAt":"2027-03-02T01:00:00.000Z","refundAt":"2027-03-03T01:00:00.000Z","loadedAt":null}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('d92b3dc1-7c6a-4fb0-872e-3256bb4516e5', '32e42577-de29-4979-872a-52f31dd11098', 'G2RYfdf7xToudtTlQRzjXGemWQyYWOT7IkF5g2MePHo', '82693233-61ce-4a9e-bfd4-db9e36d6da7e', 200, '{"step":"WRITE","command":"90420000109999000000000000000000018B68A769","subject":{"id":"a383cdea-7982-4f34-8b03-afbeb7f5be8c","userId":"d92b3dc1-7c6a-4fb0-872e-3256bb4516e5","role":"SELF","requestId":null,"cardId":"a8ca3b1f-53b4-8e21-8cf8-1e82bb65fd60","card":{"type":"TMONEY","number":"9999010000000054","masked":"•••• 0054"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"LOADING","paymentRef":"TEST-B3422BF1","payment":{"id":"b3422bf1-364d-44cf-ac39-20f682775c5d","rechargeId":"a383cdea-7982-4f34-8b03-afbeb7f5be8c","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-02T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":{"id":"82693233-61ce-4a9e-bfd4-db9e36d6da7e","terminal":"999900000000000000000001","startedAt":"2027-03-02T01:00:00.000Z","challenge":"907A000021EC5ACCCEF6CAA12032F11F9D9D5E76AD0299990000000000000000000100002710"},"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-02T01:00:00.000Z","paidAt":"2027-03-02T01:00:00.000Z","refundAt":null,"loadedAt":null}}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('0d6af7c4-2498-4e4c-98bb-5fefe20d94bd', 'df50650e-e014-4872-b9b9-6821cb45be83', '89OTSS7IA4I917R8ciN_42ZBPiDSeDoH4smFbalb9lU', '44477940-dd33-4529-be6b-1ab0ef44fd80', 200, '{"id":"44477940-dd33-4529-be6b-1ab0ef44fd80","userId":"0d6af7c4-2498-4e4c-98bb-5fefe20d94bd","role":"SELF","requestId":null,"cardId":"45e7cd31-4e07-8061-83fc-814c9ac90e0c","card":{"type":"TMONEY","number":"9999010000000056","masked":"•••• 0056"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-02T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('c67e676b-c63c-477e-9f07-0bcf8397cd25', '16b2b965-a47a-4e14-ad6f-55404aff293e', 's2Q0H8UiAJxunP_k-ZxFReRBDQQfTMafTryibmtsI3Q', '811fcd60-d5ec-4fff-8f38-5619ddc5425e', 200, '{"id":"811fcd60-d5ec-4fff-8f38-5619ddc5425e","userId":"c67e676b-c63c-477e-9f07-0bcf8397cd25","role":"SELF","requestId":null,"cardId":"8afa003d-31d6-8752-88ca-50863d1e108c","card":{"type":"TMONEY","number":"9999010000006606","masked":"•••• 6606"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"MOBILE_PAY","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('0d6af7c4-2498-4e4c-98bb-5fefe20d94bd', '3b9821d9-ce7d-48ff-a84b-295b36c05e54', 'wrBvuiWStVcTl7PnqpbGcceJY991ezScyFj4aRAHybM', 'c55ffb33-457e-46fe-914d-2ba84815e422', 200, '{"id":"44477940-dd33-4529-be6b-1ab0ef44fd80","userId":"0d6af7c4-2498-4e4c-98bb-5fefe20d94bd","role":"SELF","requestId":null,"cardId":"45e7cd31-4e07-8061-83fc-814c9ac90e0c","card":{"type":"TMONEY","number":"9999010000000056","masked":"•••• 0056"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-C55FFB33","payment":{"id":"c55ffb33-457e-46fe-914d-2ba84815e422","rechargeId":"44477940-dd33-4529-be6b-1ab0ef44fd80","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-02T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-02T01:00:00.000Z","paidAt":"2027-03-02T01:00:00.000Z","refundAt":"2027-03-03T01:00:00.000Z","loadedAt":null}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('0d6af7c4-2498-4e4c-98bb-5fefe20d94bd', 'ac98a0b1-cfb4-4e28-9723-e7bbf78359cf', 'PpLqbbVA_mQiPpA0XltHbWCiCTHryyeNsNZjyWU9dEY', 'b6f0eb46-7a18-40fa-aae5-c271685cf70d', 200, '{"step":"WRITE","command":"90420000109999000000000000000000024115404E","subject":{"id":"44477940-dd33-4529-be6b-1ab0ef44fd80","userId":"0d6af7c4-2498-4e4c-98bb-5fefe20d94bd","role":"SELF","requestId":null,"cardId":"45e7cd31-4e07-8061-83fc-814c9ac90e0c","card":{"type":"TMONEY","number":"9999010000000056","masked":"•••• 0056"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"LOADING","paymentRef":"TEST-C55FFB33","payment":{"id":"c55ffb33-457e-46fe-914d-2ba84815e422","rechargeId":"44477940-dd33-4529-be6b-1ab0ef44fd80","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-02T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":{"id":"b6f0eb46-7a18-40fa-aae5-c271685cf70d","terminal":"999900000000000000000002","startedAt":"2027-03-02T01:00:00.000Z","challenge":"907A000021B229E0464868B896EA6323B95210E0DA0299990000000000000000000200002710"},"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-02T01:00:00.000Z","paidAt":"2027-03-02T01:00:00.000Z","refundAt":null,"loadedAt":null}}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('b0704662-2605-4eb0-b3c2-e83f55514a86', '3436d5f3-54e7-4c1c-b2fc-79a739940e81', 'h1J6unDi7uldASPOGjAdxyLuHEYEuyUo36-6n5PxaOE', 'a8366597-0e93-49e1-bc79-ea110f046dca', 200, '{"id":"a8366597-0e93-49e1-bc79-ea110f046dca","role":"REQUESTER","requesterId":"b0704662-2605-4eb0-b3c2-e83f55514a86","requester":{"phone":"+821030000009","displayName":null},"payerPhone":"+821030000010","cardId":"083552b2-b7e8-8954-8293-7959f09a9091","card":{"type":"TMONEY","number":"9999010000006468","masked":"•••• 6468"},"amount":10000,"message":"버스비 부탁해요","status":"SENT","reason":null,"link":"http://localhost/r/a8366597-0e93-49e1-bc79-ea110f046dca","paying":false,"payment":null,"rechargeId":null,"blocked":false,"secondsLeft":259200,"createdAt":"2027-03-02T01:00:00.000Z","expiresAt":"2027-03-05T01:00:00.000Z","remindedAt":null,"paidAt":null,"refundAt":null,"endedAt":null}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('8aa8ed30-0913-4e11-bc4f-095fc292aafc', 'faac87ba-a527-46e9-a2b8-5f5c88fb5e90', 'pMd_j5yap_4M7ZZzmN4Skyc1rz7fQstbKMCVfyTzMIc', 'd7821b13-8640-479d-82d9-d27fd638e8a8', 200, '{"id":"d7821b13-8640-479d-82d9-d27fd638e8a8","role":"REQUESTER","requesterId":"8aa8ed30-0913-4e11-bc4f-095fc292aafc","requester":{"phone":"+821030000012","displayName":null},"payerPhone":"+821030000013","cardId":"b1e2d125-d8cd-8d46-8177-937372ac0609","card":{"type":"TMONEY","number":"9999010000006471","masked":"•••• 6471"},"amount":10000,"message":"버스비 부탁해요","status":"SENT","reason":null,"link":"http://localhost/r/d7821b13-8640-479d-82d9-d27fd638e8a8","paying":false,"payment":null,"rechargeId":null,"blocked":false,"secondsLeft":259200,"createdAt":"2027-03-02T01:00:00.000Z","expiresAt":"2027-03-05T01:00:00.000Z","remindedAt":null,"paidAt":null,"refundAt":null,"endedAt":null}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('59a57703-d39c-4bb7-8ed4-2a9894ffc067', 'fd539730-53fe-409b-8f9c-6424e64cd057', 'VI7l6FIFaKTtNOK33_5N1Zo2vHTBvx0MPnZE4pFGd_A', '16df786b-9a93-4fb0-bfb2-e609c7482385', 200, '{"id":"d7821b13-8640-479d-82d9-d27fd638e8a8","role":"PAYER","requesterId":"8aa8ed30-0913-4e11-bc4f-095fc292aafc","requester":{"phone":"+821030000012","displayName":null},"payerPhone":"+821030000013","cardId":"b1e2d125-d8cd-8d46-8177-937372ac0609","card":{"type":"TMONEY","number":null,"masked":"•••• 6471"},"amount":10000,"message":"버스비 부탁해요","status":"PAID","reason":null,"link":"http://localhost/r/d7821b13-8640-479d-82d9-d27fd638e8a8","paying":false,"payment":{"id":"16df786b-9a93-4fb0-bfb2-e609c7482385","rechargeId":"1885eaac-e79c-455e-a429-fda557638b85","status":"PAID","method":"CREDIT_CARD","charged":10000,"rewardPart":0,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-02T01:02:00.000Z","refusal":null,"certificateRemainder":null},"rechargeId":"1885eaac-e79c-455e-a429-fda557638b85","blocked":false,"secondsLeft":0,"createdAt":"2027-03-02T01:00:00.000Z","expiresAt":"2027-03-05T01:00:00.000Z","remindedAt":null,"paidAt":"2027-03-02T01:00:00.000Z","refundAt":"2027-03-03T01:00:00.000Z","endedAt":null}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('f0fe083a-21a5-407d-85c0-21a94d0725bd', '43ed9420-0cad-419e-8e09-8f7c587c5158', 'Z1zQ29LR6J46bRcWHm9ZTGpd-DJXV4BRjZ9e5ZW8LSM', '6b38e5c5-c889-48a3-81d1-31ba693b718f', 202, '{"id":"6b38e5c5-c889-48a3-81d1-31ba693b718f","productId":"americano","name":"Americano","amount":3000,"payWith":"CARD","card":{"number":"9999010000006473"},"recipientPhone":null,"status":"RESERVED","refusal":null,"attempt":null,"withOperator":false,"balanceAfter":null,"voucher":null,"createdAt":"2027-03-02T01:00:00.000Z"}', '2027-03-02 01:00:00+00', '2027-03-10 01:00:00+00'),
	('7e2b212b-b402-466a-a481-ad63067951aa', '1d34e8b4-0f8d-45de-9e6f-9f84d5f114e0', 'vNNO-iXdWSOXkd9ZUxXOlj2_bN_4kofE_Vrg9eO8oOY', '905e22c8-9c59-43c7-b95a-83fb3788ee8f', 200, '{"id":"905e22c8-9c59-43c7-b95a-83fb3788ee8f","userId":"7e2b212b-b402-466a-a481-ad63067951aa","role":"SELF","requestId":null,"cardId":"ab5a5001-ebc2-8ce3-8d6e-a0283e540f2b","card":{"type":"TMONEY","number":"9999010000006475","masked":"•••• 6475"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-06T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-06 01:00:00+00', '2027-03-14 01:00:00+00'),
	('7e2b212b-b402-466a-a481-ad63067951aa', 'bda37c0c-add8-4cd1-84e5-21879160936e', 'wsjcgs7w9xQgi6gPr307dFJ7piXSXAJ2EpH1oqHFJzs', 'e48efb15-bdb1-4b03-b399-721162c41932', 200, '{"id":"905e22c8-9c59-43c7-b95a-83fb3788ee8f","userId":"7e2b212b-b402-466a-a481-ad63067951aa","role":"SELF","requestId":null,"cardId":"ab5a5001-ebc2-8ce3-8d6e-a0283e540f2b","card":{"type":"TMONEY","number":"9999010000006475","masked":"•••• 6475"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-E48EFB15","payment":{"id":"e48efb15-bdb1-4b03-b399-721162c41932","rechargeId":"905e22c8-9c59-43c7-b95a-83fb3788ee8f","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-06T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-06T01:00:00.000Z","paidAt":"2027-03-06T01:00:00.000Z","refundAt":"2027-03-07T01:00:00.000Z","loadedAt":null}', '2027-03-06 01:00:00+00', '2027-03-14 01:00:00+00'),
	('7e2b212b-b402-466a-a481-ad63067951aa', 'ecc50aa9-3580-4f7e-b32b-93cbfe18416c', 'OohLiXm-QQvuUsyFhsx2CKdQ0SzXdECEdNAdZ48_0vQ', '905e22c8-9c59-43c7-b95a-83fb3788ee8f', 202, '{"id":"905e22c8-9c59-43c7-b95a-83fb3788ee8f","userId":"7e2b212b-b402-466a-a481-ad63067951aa","role":"SELF","requestId":null,"cardId":"ab5a5001-ebc2-8ce3-8d6e-a0283e540f2b","card":{"type":"TMONEY","number":"9999010000006475","masked":"•••• 6475"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-E48EFB15","payment":{"id":"e48efb15-bdb1-4b03-b399-721162c41932","rechargeId":"905e22c8-9c59-43c7-b95a-83fb3788ee8f","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-06T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":{"reason":"CANCELLED","doneAt":null},"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-06T01:00:00.000Z","paidAt":"2027-03-06T01:00:00.000Z","refundAt":"2027-03-07T01:00:00.000Z","loadedAt":null}', '2027-03-06 01:00:00+00', '2027-03-14 01:00:00+00'),
	('78890c3b-cfaf-457c-852a-59937a5617da', 'e94f9dff-0a39-4205-b98d-de7ba04f863e', 'W-E3Mr7TsduCMncsDqAG2qr2TKacBjhIPjYPzqZVpKQ', 'acfe33dd-11f2-43ab-b5b6-b741b6fccf94', 200, '{"id":"acfe33dd-11f2-43ab-b5b6-b741b6fccf94","userId":"78890c3b-cfaf-457c-852a-59937a5617da","role":"SELF","requestId":null,"cardId":"756e2bca-762c-85e7-84fe-ec62c942c10a","card":{"type":"TMONEY","number":"9999010000006598","masked":"•••• 6598"},"amount":10000,"rewardPart":0,"charged":10000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('aa133429-b109-423e-b628-fedb7405ef17', '09982e0b-ec09-47dc-ae62-4a7ac3410ea6', 'hh7879HB_JLicMTfolFyuWq4FIvFYby0vQaShf_Lfqo', '63019a52-2581-43b6-ba61-c20c4f1144c9', 200, '{"id":"63019a52-2581-43b6-ba61-c20c4f1144c9","userId":"aa133429-b109-423e-b628-fedb7405ef17","role":"SELF","requestId":null,"cardId":"4128616c-e1a8-8db6-8ccb-212573c64fed","card":{"type":"TMONEY","number":"9999010000006600","masked":"•••• 6600"},"amount":10000,"rewardPart":0,"charged":10000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('aa133429-b109-423e-b628-fedb7405ef17', 'first-payment', 'RtA5i67vyCPLArflTFQcC9sVCY-51MjAXaf_rfOlwx8', '2ad05c70-16d1-45b9-8631-ac114b8a5821', 200, '{"id":"63019a52-2581-43b6-ba61-c20c4f1144c9","userId":"aa133429-b109-423e-b628-fedb7405ef17","role":"SELF","requestId":null,"cardId":"4128616c-e1a8-8db6-8ccb-212573c64fed","card":{"type":"TMONEY","number":"9999010000006600","masked":"•••• 6600"},"amount":10000,"rewardPart":0,"charged":10000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-2AD05C70","payment":{"id":"2ad05c70-16d1-45b9-8631-ac114b8a5821","rechargeId":"63019a52-2581-43b6-ba61-c20c4f1144c9","status":"PAID","method":"CREDIT_CARD","charged":10000,"rewardPart":0,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":"2027-03-10T01:00:00.000Z","loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('73b052ac-2ffe-4101-a99d-b210046993c2', 'cae77dd2-40f9-4393-94a2-f20d61c69878', 'IVW6mVJISTXgjEFf-TWWs1EZ0EGTOBEbZDm_A5SExHg', 'a65e9f60-e10c-4f8e-9556-76c91c7a7386', 200, '{"id":"a65e9f60-e10c-4f8e-9556-76c91c7a7386","userId":"73b052ac-2ffe-4101-a99d-b210046993c2","role":"SELF","requestId":null,"cardId":"de4928aa-2fc6-87dd-8fa1-650f6d818c13","card":{"type":"TMONEY","number":"9999010000006602","masked":"•••• 6602"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('73b052ac-2ffe-4101-a99d-b210046993c2', '301b9e93-791f-460f-bb9c-747b863ffce2', 'AX7o1P6W9l0NeYH4yTqjNMQc12lza9Io-pX7gn8dhD8', '1908fc1b-d46e-4dae-be40-87c00e7a0c5a', 200, '{"id":"a65e9f60-e10c-4f8e-9556-76c91c7a7386","userId":"73b052ac-2ffe-4101-a99d-b210046993c2","role":"SELF","requestId":null,"cardId":"de4928aa-2fc6-87dd-8fa1-650f6d818c13","card":{"type":"TMONEY","number":"9999010000006602","masked":"•••• 6602"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"FAILED","paymentRef":null,"payment":{"id":"1908fc1b-d46e-4dae-be40-87c00e7a0c5a","rechargeId":"a65e9f60-e10c-4f8e-9556-76c91c7a7386","status":"FAILED","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":{"code":"CREDIT_LIMIT","message":"This card is over its limit. Try another card or method."},"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('2ff6d86c-0bcd-4631-b808-9a18f3b8d623', 'a859559e-2c23-416e-a839-a9d0ed01cfd2', 'wEK2iwHwteNrdvrm2nzrwU1YeVm3Ve78nrWzlUCDnFY', 'd3e1b117-d055-450a-95ca-8402a2de5ef5', 200, '{"id":"d3e1b117-d055-450a-95ca-8402a2de5ef5","userId":"2ff6d86c-0bcd-4631-b808-9a18f3b8d623","role":"SELF","requestId":null,"cardId":"87af3a3d-c605-8a97-8078-774acd2e5eba","card":{"type":"TMONEY","number":"9999010000006604","masked":"•••• 6604"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('2ff6d86c-0bcd-4631-b808-9a18f3b8d623', '92655556-cefa-4f8e-b09d-b1a8f4dce3e5', 'esm_EKd5drQnqQGTmR9VHskG1vPz1ujq1zZ13OGPDX8', 'a25e7b75-6cf0-4ccb-9d34-34837c633157', 202, '{"id":"d3e1b117-d055-450a-95ca-8402a2de5ef5","userId":"2ff6d86c-0bcd-4631-b808-9a18f3b8d623","role":"SELF","requestId":null,"cardId":"87af3a3d-c605-8a97-8078-774acd2e5eba","card":{"type":"TMONEY","number":"9999010000006604","masked":"•••• 6604"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":{"id":"a25e7b75-6cf0-4ccb-9d34-34837c633157","rechargeId":"d3e1b117-d055-450a-95ca-8402a2de5ef5","status":"PENDING","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":"GATEWAY","approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('c67e676b-c63c-477e-9f07-0bcf8397cd25', '79449746-9faf-4973-8c32-eec11e1e7698', 'hTnj8rpBuOwWFNbmMX5qxC9RO_NKaeJOoWMerNgtwuU', '00a226a1-a90e-4f9b-977e-f771702d51ec', 202, '{"id":"811fcd60-d5ec-4fff-8f38-5619ddc5425e","userId":"c67e676b-c63c-477e-9f07-0bcf8397cd25","role":"SELF","requestId":null,"cardId":"8afa003d-31d6-8752-88ca-50863d1e108c","card":{"type":"TMONEY","number":"9999010000006606","masked":"•••• 6606"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"MOBILE_PAY","status":"CREATED","paymentRef":null,"payment":{"id":"00a226a1-a90e-4f9b-977e-f771702d51ec","rechargeId":"811fcd60-d5ec-4fff-8f38-5619ddc5425e","status":"PENDING","method":"MOBILE_PAY","charged":7000,"rewardPart":3000,"waitingFor":"APPROVAL","approvalUrl":"http://localhost/sandbox/approvals/00a226a1-a90e-4f9b-977e-f771702d51ec","expiresAt":"2027-03-09T01:10:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('32beea56-2419-4e08-a037-9931c7456dd7', 'c3d1d829-227d-4890-9773-8c33dacd1dfc', 'k5avzWTLW1y2m88SsqnP1UzSgel93IEErw6YZx2_rgk', 'd1597c91-a4c4-4c3e-9bbd-60ad48f482f9', 200, '{"id":"d1597c91-a4c4-4c3e-9bbd-60ad48f482f9","userId":"32beea56-2419-4e08-a037-9931c7456dd7","role":"SELF","requestId":null,"cardId":"638b1de4-894c-8702-8fc8-42505294d6d1","card":{"type":"TMONEY","number":"9999010000006729","masked":"•••• 6729"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"ACCOUNT_TRANSFER","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('32beea56-2419-4e08-a037-9931c7456dd7', '04592027-fc84-4986-b03f-6802971669ef', '3n5TrfYVsHuo69iK__Wdlptf-9HuOqXrv95TRTA4_5U', 'fc5774d2-b38b-4050-8e33-00cd9550f9e5', 202, '{"id":"d1597c91-a4c4-4c3e-9bbd-60ad48f482f9","userId":"32beea56-2419-4e08-a037-9931c7456dd7","role":"SELF","requestId":null,"cardId":"638b1de4-894c-8702-8fc8-42505294d6d1","card":{"type":"TMONEY","number":"9999010000006729","masked":"•••• 6729"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"ACCOUNT_TRANSFER","status":"CREATED","paymentRef":null,"payment":{"id":"fc5774d2-b38b-4050-8e33-00cd9550f9e5","rechargeId":"d1597c91-a4c4-4c3e-9bbd-60ad48f482f9","status":"PENDING","method":"ACCOUNT_TRANSFER","charged":7000,"rewardPart":3000,"waitingFor":"CODE","approvalUrl":null,"expiresAt":"2027-03-09T01:03:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('0a14aa0a-718f-4229-b6fc-be07547e5ec8', '232d772f-8320-4080-9b38-446a6d3c98ef', 'moozlq8l2Sp3gapIlcxbqXgvH1JQ5NkSyAPwSBg5zrk', '4764fb51-57a7-4913-8753-9d7864e88dd6', 200, '{"id":"4764fb51-57a7-4913-8753-9d7864e88dd6","userId":"0a14aa0a-718f-4229-b6fc-be07547e5ec8","role":"SELF","requestId":null,"cardId":"18aa2ab9-b26b-8a60-8cc0-6b45c21925d8","card":{"type":"TMONEY","number":"9999010000006731","masked":"•••• 6731"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('0a14aa0a-718f-4229-b6fc-be07547e5ec8', '5574cafe-9a3b-4e18-a6fd-32778284aa76', 'V7q1VnKZvrfvGQ8rf7JK5-8yQOHIXsHcd_QeMGI20AE', 'ca00c316-8fb1-429a-a4f6-a558a012c6e9', 200, '{"id":"4764fb51-57a7-4913-8753-9d7864e88dd6","userId":"0a14aa0a-718f-4229-b6fc-be07547e5ec8","role":"SELF","requestId":null,"cardId":"18aa2ab9-b26b-8a60-8cc0-6b45c21925d8","card":{"type":"TMONEY","number":"9999010000006731","masked":"•••• 6731"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-CA00C316","payment":{"id":"ca00c316-8fb1-429a-a4f6-a558a012c6e9","rechargeId":"4764fb51-57a7-4913-8753-9d7864e88dd6","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":"2027-03-10T01:00:00.000Z","loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('0a14aa0a-718f-4229-b6fc-be07547e5ec8', 'aa2e9556-f50e-4f11-b5ba-92121b708d77', 'uA_PxfX1pnX5zyqTrx240IYBZSGZKqLU-yqrWuULTyo', '4764fb51-57a7-4913-8753-9d7864e88dd6', 202, '{"id":"4764fb51-57a7-4913-8753-9d7864e88dd6","userId":"0a14aa0a-718f-4229-b6fc-be07547e5ec8","role":"SELF","requestId":null,"cardId":"18aa2ab9-b26b-8a60-8cc0-6b45c21925d8","card":{"type":"TMONEY","number":"9999010000006731","masked":"•••• 6731"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-CA00C316","payment":{"id":"ca00c316-8fb1-429a-a4f6-a558a012c6e9","rechargeId":"4764fb51-57a7-4913-8753-9d7864e88dd6","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":{"reason":"CANCELLED","doneAt":null},"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":"2027-03-10T01:00:00.000Z","loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('18cc61a1-dbdd-460c-ab89-9f3b88276afd', 'd5eeae91-202f-4aa3-826e-bb8cd424c0db', 'Td6Iao-A_7jetB32gBPXRhg2vxJ8LNbtHEBu0DZRQEU', 'db8214b5-9a6b-40c1-94db-22b1a9986ea1', 200, '{"id":"db8214b5-9a6b-40c1-94db-22b1a9986ea1","userId":"18cc61a1-dbdd-460c-ab89-9f3b88276afd","role":"SELF","requestId":null,"cardId":"0821a70c-95a2-878d-8644-f554c976bbd2","card":{"type":"TMONEY","number":"9999010000006733","masked":"•••• 6733"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"MOBILE_PAY","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('18cc61a1-dbdd-460c-ab89-9f3b88276afd', '87fbed39-9518-4662-b940-55b5546b1600', '6C7hovD-rZvZtibUtvYkfWtvFFhEw8EuKzhM9ZbfZxs', '6c365dda-6802-4558-ae97-b3f08de4fdce', 202, '{"id":"db8214b5-9a6b-40c1-94db-22b1a9986ea1","userId":"18cc61a1-dbdd-460c-ab89-9f3b88276afd","role":"SELF","requestId":null,"cardId":"0821a70c-95a2-878d-8644-f554c976bbd2","card":{"type":"TMONEY","number":"9999010000006733","masked":"•••• 6733"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"MOBILE_PAY","status":"CREATED","paymentRef":null,"payment":{"id":"6c365dda-6802-4558-ae97-b3f08de4fdce","rechargeId":"db8214b5-9a6b-40c1-94db-22b1a9986ea1","status":"PENDING","method":"MOBILE_PAY","charged":7000,"rewardPart":3000,"waitingFor":"APPROVAL","approvalUrl":"http://localhost/sandbox/approvals/6c365dda-6802-4558-ae97-b3f08de4fdce","expiresAt":"2027-03-09T01:10:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('18cc61a1-dbdd-460c-ab89-9f3b88276afd', 'ab118d3a-539b-4a88-b6a7-0050b1219975', 'GhLAljwc3_IKhxqvjY_S3G95x1k9gIuUPrUVtRXFkmg', NULL, 202, '{"id":"6c365dda-6802-4558-ae97-b3f08de4fdce","rechargeId":"db8214b5-9a6b-40c1-94db-22b1a9986ea1","status":"PENDING","method":"MOBILE_PAY","charged":7000,"rewardPart":3000,"waitingFor":"GATEWAY","approvalUrl":"http://localhost/sandbox/approvals/6c365dda-6802-4558-ae97-b3f08de4fdce","expiresAt":"2027-03-09T01:10:00.000Z","refusal":null,"certificateRemainder":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('d52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4', '60842309-2c13-4255-8693-bbef17929b6c', 'kNN0SG784yJHvP9dvsr47C1xjR0Kclqz1d77LWTX_hA', 'c473f46b-90af-477f-9305-e85ef49e8d30', 200, '{"id":"c473f46b-90af-477f-9305-e85ef49e8d30","userId":"d52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4","role":"SELF","requestId":null,"cardId":"474b4675-a055-81fe-8a33-e0a0deaf3a3b","card":{"type":"TMONEY","number":"9999010000006735","masked":"•••• 6735"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('d52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4', 'ebb75aab-b1a0-40a9-a668-33fc8b6be3e2', 'WvfTrZBJLqP8HgasvkVEErhv9JlyDh_syuhy4xX_n3U', '8176f642-e331-4a3f-afda-4ea096cbaae8', 200, '{"id":"c473f46b-90af-477f-9305-e85ef49e8d30","userId":"d52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4","role":"SELF","requestId":null,"cardId":"474b4675-a055-81fe-8a33-e0a0deaf3a3b","card":{"type":"TMONEY","number":"9999010000006735","masked":"•••• 6735"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-8176F642","payment":{"id":"8176f642-e331-4a3f-afda-4ea096cbaae8","rechargeId":"c473f46b-90af-477f-9305-e85ef49e8d30","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":"2027-03-10T01:00:00.000Z","loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('d52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4', '126f8342-0a9c-4b96-a1cc-933a5de57f3c', 'BfouXlNw5u6egQgA_oOE2dpR8YXn8FGxrBpaz-ldA4s', 'd8b0c14e-8648-496f-911d-7c3d539dc86e', 200, '{"step":"WRITE","command":"9042000010999900000000000000000003A4E57D38","subject":{"id":"c473f46b-90af-477f-9305-e85ef49e8d30","userId":"d52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4","role":"SELF","requestId":null,"cardId":"474b4675-a055-81fe-8a33-e0a0deaf3a3b","card":{"type":"TMONEY","number":"9999010000006735","masked":"•••• 6735"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"LOADING","paymentRef":"TEST-8176F642","payment":{"id":"8176f642-e331-4a3f-afda-4ea096cbaae8","rechargeId":"c473f46b-90af-477f-9305-e85ef49e8d30","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":{"id":"d8b0c14e-8648-496f-911d-7c3d539dc86e","terminal":"999900000000000000000003","startedAt":"2027-03-09T01:00:00.000Z","challenge":"907A0000218FCC97F3FBF859ECA0803D81F5C3F1E10299990000000000000000000300002710"},"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":null,"loadedAt":null}}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('a54dd78b-9998-493f-841e-3350abe6872a', '85993e5f-4955-4299-8a85-a09907ff4fe4', 'QAgxZ1Q1Zrm2csXhwVIeRJknHoSEezoiLpd3LQSaoTk', 'fc7491d7-370d-46e2-ac4b-eccba1f317d1', 200, '{"id":"fc7491d7-370d-46e2-ac4b-eccba1f317d1","userId":"a54dd78b-9998-493f-841e-3350abe6872a","role":"SELF","requestId":null,"cardId":"d1afcc6e-f728-8621-8e53-311200d6c0ef","card":{"type":"TMONEY","number":"9999010000006737","masked":"•••• 6737"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('a54dd78b-9998-493f-841e-3350abe6872a', '285c82f3-a419-4af1-83ef-ee28ae7a3d83', 'Qa_9CfsCvuV3XOPr0IVBv-Ioif41bDNANjRhSQCIq2c', '154289b7-75a5-4313-9cb4-f9db7a881053', 200, '{"id":"fc7491d7-370d-46e2-ac4b-eccba1f317d1","userId":"a54dd78b-9998-493f-841e-3350abe6872a","role":"SELF","requestId":null,"cardId":"d1afcc6e-f728-8621-8e53-311200d6c0ef","card":{"type":"TMONEY","number":"9999010000006737","masked":"•••• 6737"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-154289B7","payment":{"id":"154289b7-75a5-4313-9cb4-f9db7a881053","rechargeId":"fc7491d7-370d-46e2-ac4b-eccba1f317d1","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":"2027-03-10T01:00:00.000Z","loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('a54dd78b-9998-493f-841e-3350abe6872a', '80ec26b5-66ed-4926-9d67-3c136b435bf5', 'Z3ECzZIszX4VGyI14zzP232AbIjK3_o3f7EBvwogUK8', '14114e06-5d87-423b-982a-62ed13cb98d3', 200, '{"step":"WRITE","command":"90420000109999000000000000000000041781F934","subject":{"id":"fc7491d7-370d-46e2-ac4b-eccba1f317d1","userId":"a54dd78b-9998-493f-841e-3350abe6872a","role":"SELF","requestId":null,"cardId":"d1afcc6e-f728-8621-8e53-311200d6c0ef","card":{"type":"TMONEY","number":"9999010000006737","masked":"•••• 6737"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"LOADING","paymentRef":"TEST-154289B7","payment":{"id":"154289b7-75a5-4313-9cb4-f9db7a881053","rechargeId":"fc7491d7-370d-46e2-ac4b-eccba1f317d1","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":{"id":"14114e06-5d87-423b-982a-62ed13cb98d3","terminal":"999900000000000000000004","startedAt":"2027-03-09T01:00:00.000Z","challenge":"907A0000218C3BD28816AB14C82FE0C352E07CA8050299990000000000000000000400002710"},"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":null,"loadedAt":null}}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('a958f985-26a4-4edd-97d5-32a85fc6f2a1', '69808eff-ebe4-40cc-b597-ea15d4d590a6', '8SUXtQg8tNEYPktYjzc3lB-63QJ1_pw67brSgbSgnhU', 'f4826ec0-6314-4075-a7e7-abcf0df4d0cf', 200, '{"id":"f4826ec0-6314-4075-a7e7-abcf0df4d0cf","userId":"a958f985-26a4-4edd-97d5-32a85fc6f2a1","role":"SELF","requestId":null,"cardId":"b1697365-2e6a-8df8-862b-e82b30d1fb96","card":{"type":"TMONEY","number":"9999010000006860","masked":"•••• 6860"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('a958f985-26a4-4edd-97d5-32a85fc6f2a1', '4803a856-665e-4786-8ed3-887418a09b4e', 'oqHvmp1h9_HelQfyGE3Uf8IUxblPU5LLEbhw4VUVews', '4809547f-cfd0-4c5d-9fd8-6ee56afecea7', 200, '{"id":"f4826ec0-6314-4075-a7e7-abcf0df4d0cf","userId":"a958f985-26a4-4edd-97d5-32a85fc6f2a1","role":"SELF","requestId":null,"cardId":"b1697365-2e6a-8df8-862b-e82b30d1fb96","card":{"type":"TMONEY","number":"9999010000006860","masked":"•••• 6860"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-4809547F","payment":{"id":"4809547f-cfd0-4c5d-9fd8-6ee56afecea7","rechargeId":"f4826ec0-6314-4075-a7e7-abcf0df4d0cf","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":"2027-03-10T01:00:00.000Z","loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('a958f985-26a4-4edd-97d5-32a85fc6f2a1', '07e0dd65-c7de-4d7e-a6d6-e279880e4ef4', 'R9lM4mm91YdakFqr3hiNxO_7xfDyxGgPjNTcuWRS9yY', '0dfc04ee-5afd-44d0-a56c-d415f6b73da2', 200, '{"step":"WRITE","command":"904200001099990000000000000000000528E34517","subject":{"id":"f4826ec0-6314-4075-a7e7-abcf0df4d0cf","userId":"a958f985-26a4-4edd-97d5-32a85fc6f2a1","role":"SELF","requestId":null,"cardId":"b1697365-2e6a-8df8-862b-e82b30d1fb96","card":{"type":"TMONEY","number":"9999010000006860","masked":"•••• 6860"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"LOADING","paymentRef":"TEST-4809547F","payment":{"id":"4809547f-cfd0-4c5d-9fd8-6ee56afecea7","rechargeId":"f4826ec0-6314-4075-a7e7-abcf0df4d0cf","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":{"id":"0dfc04ee-5afd-44d0-a56c-d415f6b73da2","terminal":"999900000000000000000005","startedAt":"2027-03-09T01:00:00.000Z","challenge":"907A000021819394F169695CBCEDD889627CE963E60299990000000000000000000500002710"},"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":null,"loadedAt":null}}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('a958f985-26a4-4edd-97d5-32a85fc6f2a1', '74566e60-a419-4f50-a8ed-d35ab68d2c32', 'QEW-Kl5ArysLan0_CRX308LNiYlA6uL4hpE55dJl9To', NULL, 200, '{"step":"SETTLE","command":"907A000021819394F169695CBCEDD889627CE963E60299990000000000000000000500002710","subject":{"id":"f4826ec0-6314-4075-a7e7-abcf0df4d0cf","userId":"a958f985-26a4-4edd-97d5-32a85fc6f2a1","role":"SELF","requestId":null,"cardId":"b1697365-2e6a-8df8-862b-e82b30d1fb96","card":{"type":"TMONEY","number":"9999010000006860","masked":"•••• 6860"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"LOADING","paymentRef":"TEST-4809547F","payment":{"id":"4809547f-cfd0-4c5d-9fd8-6ee56afecea7","rechargeId":"f4826ec0-6314-4075-a7e7-abcf0df4d0cf","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":{"id":"0dfc04ee-5afd-44d0-a56c-d415f6b73da2","terminal":"999900000000000000000005","startedAt":"2027-03-09T01:00:00.000Z","challenge":"907A000021819394F169695CBCEDD889627CE963E60299990000000000000000000500002710"},"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":null,"loadedAt":null}}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('a958f985-26a4-4edd-97d5-32a85fc6f2a1', 'c44e1b57-6e7b-47ab-97bd-c055805ed8e1', '8YxzskGrxRaOlwCBSgP5X0aJDTjG8bxSrmnvl4A04wo', NULL, 200, '{"step":"DONE","command":null,"subject":{"id":"f4826ec0-6314-4075-a7e7-abcf0df4d0cf","userId":"a958f985-26a4-4edd-97d5-32a85fc6f2a1","role":"SELF","requestId":null,"cardId":"b1697365-2e6a-8df8-862b-e82b30d1fb96","card":{"type":"TMONEY","number":"9999010000006860","masked":"•••• 6860"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"LOADING","paymentRef":"TEST-4809547F","payment":{"id":"4809547f-cfd0-4c5d-9fd8-6ee56afecea7","rechargeId":"f4826ec0-6314-4075-a7e7-abcf0df4d0cf","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":{"id":"0dfc04ee-5afd-44d0-a56c-d415f6b73da2","terminal":"999900000000000000000005","startedAt":"2027-03-09T01:00:00.000Z","challenge":null},"refund":null,"withOperator":true,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":null,"loadedAt":null}}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('74e97daf-4d8c-4126-ab86-2f770c844c63', 'c31b516a-cbe4-44bb-9ccc-a8b2ce5071c5', 'U_ge9V5DsvXqYXEKGyFvHLu8QtY-phfsKJcAPWdxHxw', '49dfb102-d4cb-458f-9db2-bdcb248d73ac', 200, '{"id":"49dfb102-d4cb-458f-9db2-bdcb248d73ac","userId":"74e97daf-4d8c-4126-ab86-2f770c844c63","role":"SELF","requestId":null,"cardId":"ad8be5d8-b9af-8580-878e-f3f60c3308b2","card":{"type":"TMONEY","number":"9999010000006862","masked":"•••• 6862"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"CREATED","paymentRef":null,"payment":null,"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":null,"refundAt":null,"loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('74e97daf-4d8c-4126-ab86-2f770c844c63', '40bf0140-6a4a-4818-a444-5bb40ce21cb6', 't3vuWPO32j0w3pV-SSNiIAbX-6Ldazj8PFanwKapOik', 'c619fa82-59cc-42bb-b82c-3b8b2fe1b4c7', 200, '{"id":"49dfb102-d4cb-458f-9db2-bdcb248d73ac","userId":"74e97daf-4d8c-4126-ab86-2f770c844c63","role":"SELF","requestId":null,"cardId":"ad8be5d8-b9af-8580-878e-f3f60c3308b2","card":{"type":"TMONEY","number":"9999010000006862","masked":"•••• 6862"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"PAID","paymentRef":"TEST-C619FA82","payment":{"id":"c619fa82-59cc-42bb-b82c-3b8b2fe1b4c7","rechargeId":"49dfb102-d4cb-458f-9db2-bdcb248d73ac","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":null,"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":"2027-03-10T01:00:00.000Z","loadedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('74e97daf-4d8c-4126-ab86-2f770c844c63', 'f8a3fe20-b77f-4880-9a31-0bf53d53d6fd', 'WBK2yyMDpaJJUSMSXuUGQDKmpGMoGaNrSNfboV0sVSI', '9486bcbe-7043-431b-8996-4bf4a0b1c841', 200, '{"step":"WRITE","command":"9042000010999900000000000000000006B5810D19","subject":{"id":"49dfb102-d4cb-458f-9db2-bdcb248d73ac","userId":"74e97daf-4d8c-4126-ab86-2f770c844c63","role":"SELF","requestId":null,"cardId":"ad8be5d8-b9af-8580-878e-f3f60c3308b2","card":{"type":"TMONEY","number":"9999010000006862","masked":"•••• 6862"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"LOADING","paymentRef":"TEST-C619FA82","payment":{"id":"c619fa82-59cc-42bb-b82c-3b8b2fe1b4c7","rechargeId":"49dfb102-d4cb-458f-9db2-bdcb248d73ac","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":{"id":"9486bcbe-7043-431b-8996-4bf4a0b1c841","terminal":"999900000000000000000006","startedAt":"2027-03-09T01:00:00.000Z","challenge":"907A000021D083B2804DD55D1550846652520EDB390299990000000000000000000600002710"},"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":null,"loadedAt":null}}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('04ec486d-3871-4267-af2e-43e901669927', 'ef6b74de-f5f0-4396-b1fa-099115c52ccf', 'fnO4QkxeVr3H8t6Bj62fg0hxPTtrkMMzgCe2lDlG8b4', '9c8b06a9-77f7-4b3e-85b6-3ab2b1c0e4e9', 202, '{"id":"9c8b06a9-77f7-4b3e-85b6-3ab2b1c0e4e9","productId":"americano","name":"Americano","amount":3000,"payWith":"CARD","card":{"number":"9999010000007130"},"recipientPhone":null,"status":"CREATED","refusal":null,"attempt":null,"withOperator":false,"balanceAfter":null,"voucher":null,"createdAt":"2027-03-09T01:00:00.000Z"}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('ad397d71-131b-46d1-8019-5c8131262889', '64fb330b-8f88-4e96-8065-b886a9ffeae8', 'gbEiG4sRNUQsX-d7vxlBrtZCRrk7UhPMIvzuJjVZD5s', '41902d80-47f6-441f-bea4-7d3d59dc00a7', 202, '{"id":"41902d80-47f6-441f-bea4-7d3d59dc00a7","productId":"americano","name":"Americano","amount":3000,"payWith":"REWARD_CASH","card":null,"recipientPhone":"+821020007000","status":"PAID","refusal":null,"attempt":null,"withOperator":false,"balanceAfter":null,"voucher":null,"createdAt":"2027-03-09T01:00:00.000Z"}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('74e97daf-4d8c-4126-ab86-2f770c844c63', '0831fbf6-3abd-46fd-bf62-86d6788eb6f8', '71ham9IWBzr9Un0os31yfRo-RNqI0Gp3-Sjp8eckVVI', NULL, 200, '{"id":"49dfb102-d4cb-458f-9db2-bdcb248d73ac","userId":"74e97daf-4d8c-4126-ab86-2f770c844c63","role":"SELF","requestId":null,"cardId":"ad8be5d8-b9af-8580-878e-f3f60c3308b2","card":{"type":"TMONEY","number":"9999010000006862","masked":"•••• 6862"},"amount":10000,"rewardPart":3000,"charged":7000,"method":"CREDIT_CARD","status":"LOADED","paymentRef":"TEST-C619FA82","payment":{"id":"c619fa82-59cc-42bb-b82c-3b8b2fe1b4c7","rechargeId":"49dfb102-d4cb-458f-9db2-bdcb248d73ac","status":"PAID","method":"CREDIT_CARD","charged":7000,"rewardPart":3000,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"attempt":{"id":"9486bcbe-7043-431b-8996-4bf4a0b1c841","terminal":"999900000000000000000006","startedAt":"2027-03-09T01:00:00.000Z","challenge":null},"refund":null,"withOperator":false,"balanceAfter":30000,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":null,"loadedAt":"2027-03-09T01:00:00.000Z"}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('74e97daf-4d8c-4126-ab86-2f770c844c63', '7464b22f-6c20-4687-a52b-91701c81554a', 'TAtgjv14L5G_rSelbpVYVeQpLEDrYK4DeEWd5CZddKE', '74e97daf-4d8c-4126-ab86-2f770c844c63', 200, '{"rewardCash":2050,"ads":{"reward":20,"limit":10,"left":10},"checkIn":{"reward":50,"limit":1,"left":0},"items":[{"id":"c8ad5b26-8dc6-4c69-a113-9cdc67fae1be","seq":38,"userId":"74e97daf-4d8c-4126-ab86-2f770c844c63","delta":50,"reason":"CHECKIN","sourceId":null,"at":"2027-03-09T01:00:00.000Z"},{"id":"aa59e616-edea-4129-9878-c8f9e015e40e","seq":37,"userId":"74e97daf-4d8c-4126-ab86-2f770c844c63","delta":-3000,"reason":"SPEND","sourceId":"c619fa82-59cc-42bb-b82c-3b8b2fe1b4c7","at":"2027-03-09T01:00:00.000Z"},{"id":"5964ac4e-0b63-434c-9950-1059616bf005","seq":36,"userId":"74e97daf-4d8c-4126-ab86-2f770c844c63","delta":5000,"reason":"AD","sourceId":null,"at":"2027-03-09T01:00:00.000Z"}],"next":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('4282c2c7-5bd0-41e9-86ea-e26effc93157', '38d033e3-4986-4143-8637-9d333f90a01e', 'ncTEuibF5cEUDpeEbVUx30WBf4h-BuushJTGKp75lnE', '5e1469c2-6ee4-4b43-8fda-5efcb585d5d8', 200, '{"id":"5e1469c2-6ee4-4b43-8fda-5efcb585d5d8","role":"REQUESTER","requesterId":"4282c2c7-5bd0-41e9-86ea-e26effc93157","requester":{"phone":"+821030000043","displayName":null},"payerPhone":"+821030000044","cardId":"af85ddda-06ee-8a31-8b8b-ef3d91819945","card":{"type":"TMONEY","number":"9999010000006865","masked":"•••• 6865"},"amount":10000,"message":"버스비 부탁해요","status":"SENT","reason":null,"link":"http://localhost/r/5e1469c2-6ee4-4b43-8fda-5efcb585d5d8","paying":false,"payment":null,"rechargeId":null,"blocked":false,"secondsLeft":259200,"createdAt":"2027-03-09T01:00:00.000Z","expiresAt":"2027-03-12T01:00:00.000Z","remindedAt":null,"paidAt":null,"refundAt":null,"endedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('2ab14f58-8347-467a-803f-fcb51f08d9d8', '8acc6e9d-79c1-4015-a8aa-9cf1e174b524', 'vXpQY857hWTh6xRtNE-RqQ1wWZo2KNGwMxJhSp74d2E', '5cadf135-e45e-4aa3-9c0e-2a836875b0e0', 200, '{"id":"5cadf135-e45e-4aa3-9c0e-2a836875b0e0","role":"REQUESTER","requesterId":"2ab14f58-8347-467a-803f-fcb51f08d9d8","requester":{"phone":"+821030000046","displayName":null},"payerPhone":"+821030000047","cardId":"ff9106e7-741f-86f4-8203-49f127d6aebe","card":{"type":"TMONEY","number":"9999010000006868","masked":"•••• 6868"},"amount":10000,"message":"버스비 부탁해요","status":"SENT","reason":null,"link":"http://localhost/r/5cadf135-e45e-4aa3-9c0e-2a836875b0e0","paying":false,"payment":null,"rechargeId":null,"blocked":false,"secondsLeft":259200,"createdAt":"2027-03-09T01:00:00.000Z","expiresAt":"2027-03-12T01:00:00.000Z","remindedAt":null,"paidAt":null,"refundAt":null,"endedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('6a3f34de-9c1c-43c6-ba1e-054bbce959c7', '2ff57217-8d98-43a4-b900-602d93f0f9d3', '0KccnfuU416cGG-Aanvx9tHL88cqpOE3bBvlX9qwtqg', 'fc3e8f6b-6989-410a-b8e5-a13bbabe2873', 200, '{"id":"fc3e8f6b-6989-410a-b8e5-a13bbabe2873","role":"REQUESTER","requesterId":"6a3f34de-9c1c-43c6-ba1e-054bbce959c7","requester":{"phone":"+821030000049","displayName":null},"payerPhone":"+821030000050","cardId":"ffd9fe1e-4a8a-88b7-8f32-72c40753268e","card":{"type":"TMONEY","number":"9999010000006992","masked":"•••• 6992"},"amount":10000,"message":"버스비 부탁해요","status":"SENT","reason":null,"link":"http://localhost/r/fc3e8f6b-6989-410a-b8e5-a13bbabe2873","paying":false,"payment":null,"rechargeId":null,"blocked":false,"secondsLeft":259200,"createdAt":"2027-03-09T01:00:00.000Z","expiresAt":"2027-03-12T01:00:00.000Z","remindedAt":null,"paidAt":null,"refundAt":null,"endedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('17392c7e-22e0-4af8-bd38-aa8c055555f6', 'b9aab9cf-17cb-41d1-9d22-d0386f5793a6', 'nyZj-RQvn0Gq97atcgvoYMeUERTiqOoBL14vdEgFLX4', '849daa36-cef7-49f9-ae23-2cc07f0b15b2', 200, '{"id":"849daa36-cef7-49f9-ae23-2cc07f0b15b2","role":"REQUESTER","requesterId":"17392c7e-22e0-4af8-bd38-aa8c055555f6","requester":{"phone":"+821030000052","displayName":null},"payerPhone":"+821030000053","cardId":"b755502f-dd46-8323-8adc-921642ec82ba","card":{"type":"TMONEY","number":"9999010000006995","masked":"•••• 6995"},"amount":10000,"message":"버스비 부탁해요","status":"SENT","reason":null,"link":"http://localhost/r/849daa36-cef7-49f9-ae23-2cc07f0b15b2","paying":false,"payment":null,"rechargeId":null,"blocked":false,"secondsLeft":259200,"createdAt":"2027-03-09T01:00:00.000Z","expiresAt":"2027-03-12T01:00:00.000Z","remindedAt":null,"paidAt":null,"refundAt":null,"endedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('d51fe84f-30a1-4eb9-b271-ec8d05ff316b', '8ca3a205-7754-48cd-8761-9f1a09ad3d38', 'OR7n6XoNcPwcmGJJ99PEb_LtaacwQbTBoY4zD-l--6s', '136f0efa-0b7e-4013-956c-c92fe3519ee9', 202, '{"id":"849daa36-cef7-49f9-ae23-2cc07f0b15b2","role":"PAYER","requesterId":"17392c7e-22e0-4af8-bd38-aa8c055555f6","requester":{"phone":"+821030000052","displayName":null},"payerPhone":"+821030000053","cardId":"b755502f-dd46-8323-8adc-921642ec82ba","card":{"type":"TMONEY","number":null,"masked":"•••• 6995"},"amount":10000,"message":"버스비 부탁해요","status":"SENT","reason":null,"link":"http://localhost/r/849daa36-cef7-49f9-ae23-2cc07f0b15b2","paying":true,"payment":{"id":"136f0efa-0b7e-4013-956c-c92fe3519ee9","rechargeId":"2796fed2-183d-4b2f-9d5c-73651466583f","status":"PENDING","method":"MOBILE_PAY","charged":10000,"rewardPart":0,"waitingFor":"APPROVAL","approvalUrl":"http://localhost/sandbox/approvals/136f0efa-0b7e-4013-956c-c92fe3519ee9","expiresAt":"2027-03-09T01:10:00.000Z","refusal":null,"certificateRemainder":null},"rechargeId":null,"blocked":false,"secondsLeft":259200,"createdAt":"2027-03-09T01:00:00.000Z","expiresAt":"2027-03-12T01:00:00.000Z","remindedAt":null,"paidAt":null,"refundAt":null,"endedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('f0219bf7-4349-49d4-9f91-0c4259b07314', '6c564943-4bdf-42b2-b18d-7a9aab58afae', '2G3QcLmnnMTjeiGSWea6DR0HeTa1He5BMMtn92T2I4s', 'd7eef802-e9d3-4471-9e6b-898285feec8b', 200, '{"id":"d7eef802-e9d3-4471-9e6b-898285feec8b","role":"REQUESTER","requesterId":"f0219bf7-4349-49d4-9f91-0c4259b07314","requester":{"phone":"+821030000055","displayName":null},"payerPhone":"+821030000056","cardId":"b560efb1-0eb0-8e45-8bac-75bbea942137","card":{"type":"TMONEY","number":"9999010000006998","masked":"•••• 6998"},"amount":10000,"message":"버스비 부탁해요","status":"SENT","reason":null,"link":"http://localhost/r/d7eef802-e9d3-4471-9e6b-898285feec8b","paying":false,"payment":null,"rechargeId":null,"blocked":false,"secondsLeft":259200,"createdAt":"2027-03-09T01:00:00.000Z","expiresAt":"2027-03-12T01:00:00.000Z","remindedAt":null,"paidAt":null,"refundAt":null,"endedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('5cb07b71-fd7e-46f4-9560-28b1892adcb1', '2ac59008-c609-42b3-bec4-b688f6b7b557', 'bWJrFYrbyzMTaY2ohbuNxUrM9c10J4aFb_8FTPWzVaA', '529fe60b-8c84-4a28-a7a7-18f0c786740d', 200, '{"id":"d7eef802-e9d3-4471-9e6b-898285feec8b","role":"PAYER","requesterId":"f0219bf7-4349-49d4-9f91-0c4259b07314","requester":{"phone":"+821030000055","displayName":null},"payerPhone":"+821030000056","cardId":"b560efb1-0eb0-8e45-8bac-75bbea942137","card":{"type":"TMONEY","number":null,"masked":"•••• 6998"},"amount":10000,"message":"버스비 부탁해요","status":"PAID","reason":null,"link":"http://localhost/r/d7eef802-e9d3-4471-9e6b-898285feec8b","paying":false,"payment":{"id":"529fe60b-8c84-4a28-a7a7-18f0c786740d","rechargeId":"3e27b5fe-77d6-40d2-a095-6b4c323d92bf","status":"PAID","method":"CREDIT_CARD","charged":10000,"rewardPart":0,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"rechargeId":"3e27b5fe-77d6-40d2-a095-6b4c323d92bf","blocked":false,"secondsLeft":0,"createdAt":"2027-03-09T01:00:00.000Z","expiresAt":"2027-03-12T01:00:00.000Z","remindedAt":null,"paidAt":"2027-03-09T01:00:00.000Z","refundAt":"2027-03-10T01:00:00.000Z","endedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7', '6d9790d1-cf43-40e2-9288-7ba33ead4959', 'z-yh9uS48fEMtwY5UKUXkZK86Tn--3AA03qZwUB11QI', '62d09043-7ed0-42a5-96f4-afe0391ad8b7', 200, '{"id":"62d09043-7ed0-42a5-96f4-afe0391ad8b7","role":"REQUESTER","requesterId":"a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7","requester":{"phone":"+821030000058","displayName":null},"payerPhone":"+821030000059","cardId":"ae9532d3-216a-858e-87aa-218ad09a9e32","card":{"type":"TMONEY","number":"9999010000007122","masked":"•••• 7122"},"amount":10000,"message":"버스비 부탁해요","status":"SENT","reason":null,"link":"http://localhost/r/62d09043-7ed0-42a5-96f4-afe0391ad8b7","paying":false,"payment":null,"rechargeId":null,"blocked":false,"secondsLeft":259200,"createdAt":"2027-03-09T01:00:00.000Z","expiresAt":"2027-03-12T01:00:00.000Z","remindedAt":null,"paidAt":null,"refundAt":null,"endedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('69b49828-0829-40e8-9183-af3862b5e7c8', 'bd905aed-2045-46a9-8ca9-21c53fe081c5', '0SgpDA7uEH_kq-JQ9JAGCpYXqWxrtsVBV8fnCYzA3u8', 'ab0e8b9f-d2fc-40df-b382-77efe25dcb96', 200, '{"id":"62d09043-7ed0-42a5-96f4-afe0391ad8b7","role":"PAYER","requesterId":"a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7","requester":{"phone":"+821030000058","displayName":null},"payerPhone":"+821030000059","cardId":"ae9532d3-216a-858e-87aa-218ad09a9e32","card":{"type":"TMONEY","number":null,"masked":"•••• 7122"},"amount":10000,"message":"버스비 부탁해요","status":"PAID","reason":null,"link":"http://localhost/r/62d09043-7ed0-42a5-96f4-afe0391ad8b7","paying":false,"payment":{"id":"ab0e8b9f-d2fc-40df-b382-77efe25dcb96","rechargeId":"239ce406-c7ba-4ae5-a9cf-3207c8cad60c","status":"PAID","method":"CREDIT_CARD","charged":10000,"rewardPart":0,"waitingFor":null,"approvalUrl":null,"expiresAt":"2027-03-09T01:02:00.000Z","refusal":null,"certificateRemainder":null},"rechargeId":"239ce406-c7ba-4ae5-a9cf-3207c8cad60c","blocked":false,"secondsLeft":0,"createdAt":"2027-03-09T01:00:00.000Z","expiresAt":"2027-03-12T01:00:00.000Z","remindedAt":null,"paidAt":"2027-03-09T01:00:00.000Z","refundAt":"2027-03-10T01:00:00.000Z","endedAt":null}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7', '7671f41a-5424-42df-9e5d-185f92916039', '9iq2ZkVXY9FIXPlQcO90Vn0TEaO8IK8-T5zH7RW3aOk', '0e89571f-dce3-4362-96a1-94147040934d', 200, '{"step":"WRITE","command":"9042000010999900000000000000000007CF92A4B6","subject":{"id":"239ce406-c7ba-4ae5-a9cf-3207c8cad60c","userId":"a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7","role":"REQUESTER","requestId":"62d09043-7ed0-42a5-96f4-afe0391ad8b7","cardId":"ae9532d3-216a-858e-87aa-218ad09a9e32","card":{"type":"TMONEY","number":"9999010000007122","masked":"•••• 7122"},"amount":10000,"rewardPart":0,"charged":10000,"method":"CREDIT_CARD","status":"LOADING","paymentRef":null,"payment":null,"attempt":{"id":"0e89571f-dce3-4362-96a1-94147040934d","terminal":"999900000000000000000007","startedAt":"2027-03-09T01:00:00.000Z","challenge":"907A000021FC91EA4CCCE4FCBF5EA4CC03B16341650299990000000000000000000700002710"},"refund":null,"withOperator":false,"balanceAfter":null,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":null,"loadedAt":null}}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7', '62cd7a31-9aff-4b8d-92c0-3737223cfbcd', 'EUsz3fTy9QTFNTqQ0XqpTAfZnLQZQ4N1fJre6fDfWzA', NULL, 200, '{"id":"239ce406-c7ba-4ae5-a9cf-3207c8cad60c","userId":"a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7","role":"REQUESTER","requestId":"62d09043-7ed0-42a5-96f4-afe0391ad8b7","cardId":"ae9532d3-216a-858e-87aa-218ad09a9e32","card":{"type":"TMONEY","number":"9999010000007122","masked":"•••• 7122"},"amount":10000,"rewardPart":0,"charged":10000,"method":"CREDIT_CARD","status":"LOADED","paymentRef":null,"payment":null,"attempt":{"id":"0e89571f-dce3-4362-96a1-94147040934d","terminal":"999900000000000000000007","startedAt":"2027-03-09T01:00:00.000Z","challenge":null},"refund":null,"withOperator":false,"balanceAfter":30000,"createdAt":"2027-03-09T01:00:00.000Z","paidAt":"2027-03-09T01:00:00.000Z","refundAt":null,"loadedAt":"2027-03-09T01:00:00.000Z"}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('5da885f2-b254-49fd-9b9e-0438cd6878ad', 'dd15b95e-1ca0-4f91-8040-99485f26c66b', 'Rc-hNtrek5vlsFIBwuuRKDjR4KCrPFEUaAZAX1xwqu4', '57607e33-e8b3-4266-8379-7d212da4af8a', 200, '{"id":"57607e33-e8b3-4266-8379-7d212da4af8a","productId":"americano","name":"Americano","amount":3000,"payWith":"REWARD_CASH","card":null,"recipientPhone":"+821020007000","status":"ISSUED","refusal":null,"attempt":null,"withOperator":false,"balanceAfter":null,"voucher":{"id":"57607e33-e8b3-4266-8379-7d212da4af8a","buyerId":"5da885f2-b254-49fd-9b9e-0438cd6878ad","productId":"americano","name":"Americano","code":"5282-7058-6417","recipientPhone":"+821020007000","status":"ACTIVE","expiresAt":"2027-06-07"},"createdAt":"2027-03-09T01:00:00.000Z"}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('2877dcac-626d-42a3-b30c-7031634ca0f2', '46c4751f-c126-40e4-841d-4cb5fe3bc557', 'g_dkstiHwMKO1oGz-QkPTkkC44QlzkZIysZ-WRgzFJ4', 'c55e26c9-4f69-4c92-9a58-5d7657bb9b7e', 202, '{"id":"c55e26c9-4f69-4c92-9a58-5d7657bb9b7e","productId":"americano","name":"Americano","amount":3000,"payWith":"CARD","card":{"number":"9999010000007126"},"recipientPhone":null,"status":"RESERVED","refusal":null,"attempt":null,"withOperator":false,"balanceAfter":null,"voucher":null,"createdAt":"2027-03-09T01:00:00.000Z"}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('41ec7b6e-aa87-4b8a-b6cf-42f1f99fb81f', '0428d100-72c3-4040-bd6c-4fa86f129cbf', 'PmJqF-md3PipcQahxIwPqKsNwRPWOOCFnuIYCQ52CuI', '47e99cf6-65c6-4655-883c-7292a1c0c7bc', 202, '{"id":"47e99cf6-65c6-4655-883c-7292a1c0c7bc","productId":"americano","name":"Americano","amount":3000,"payWith":"CARD","card":{"number":"9999010000007128"},"recipientPhone":null,"status":"RESERVED","refusal":null,"attempt":null,"withOperator":false,"balanceAfter":null,"voucher":null,"createdAt":"2027-03-09T01:00:00.000Z"}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00'),
	('41ec7b6e-aa87-4b8a-b6cf-42f1f99fb81f', '1c2d3750-9fa6-4c60-b876-787c69ebcf86', 'A5nwnPQqESDoWnqugebTgbZcyCsvfYhj8IIRE79MM2E', '67e5c94f-29fe-46cf-8114-109eeab76a7f', 200, '{"step":"WRITE","command":"90040000109999000000000000000000088072E53C","subject":{"id":"47e99cf6-65c6-4655-883c-7292a1c0c7bc","productId":"americano","name":"Americano","amount":3000,"payWith":"CARD","card":{"number":"9999010000007128"},"recipientPhone":null,"status":"DEBITING","refusal":null,"attempt":{"id":"67e5c94f-29fe-46cf-8114-109eeab76a7f","terminal":"999900000000000000000008","startedAt":"2027-03-09T01:00:00.000Z","challenge":"907A000021D70EDB272FA8D3A7BF833CD6FF0261B60199990000000000000000000800000BB8"},"withOperator":false,"balanceAfter":null,"voucher":null,"createdAt":"2027-03-09T01:00:00.000Z"}}', '2027-03-09 01:00:00+00', '2027-03-17 01:00:00+00');
INSERT INTO public.kysely_migration VALUES
	('001-accounts', '2027-01-07T03:10:38.541Z'),
	('002-money', '2027-01-07T03:10:38.801Z'),
	('003-wallet', '2027-01-07T03:10:38.825Z'),
	('004-payments-by-recharge', '2027-01-07T03:10:38.829Z');
INSERT INTO public.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO public.orders OVERRIDING SYSTEM VALUE VALUES
	('6b38e5c5-c889-48a3-81d1-31ba693b718f', 1, 'f0fe083a-21a5-407d-85c0-21a94d0725bd', 'americano', '{"en": "Americano", "ko": "아메리카노"}', 3000, 90, NULL, '9999010000006473', 'CARD', 'CANCELLED', 'ORDER_LAPSED', NULL, NULL, '2027-03-02 01:00:00+00', NULL, NULL),
	('57607e33-e8b3-4266-8379-7d212da4af8a', 2, '5da885f2-b254-49fd-9b9e-0438cd6878ad', 'americano', '{"en": "Americano", "ko": "아메리카노"}', 3000, 90, '+821020007000', NULL, 'REWARD_CASH', 'ISSUED', NULL, NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', NULL),
	('c55e26c9-4f69-4c92-9a58-5d7657bb9b7e', 3, '2877dcac-626d-42a3-b30c-7031634ca0f2', 'americano', '{"en": "Americano", "ko": "아메리카노"}', 3000, 90, NULL, '9999010000007126', 'CARD', 'RESERVED', NULL, NULL, NULL, '2027-03-09 01:00:00+00', NULL, '2027-03-09 01:15:00+00'),
	('47e99cf6-65c6-4655-883c-7292a1c0c7bc', 4, '41ec7b6e-aa87-4b8a-b6cf-42f1f99fb81f', 'americano', '{"en": "Americano", "ko": "아메리카노"}', 3000, 90, NULL, '9999010000007128', 'CARD', 'DEBITING', NULL, '67e5c94f-29fe-46cf-8114-109eeab76a7f', NULL, '2027-03-09 01:00:00+00', NULL, NULL),
	('9c8b06a9-77f7-4b3e-85b6-3ab2b1c0e4e9', 5, '04ec486d-3871-4267-af2e-43e901669927', 'americano', '{"en": "Americano", "ko": "아메리카노"}', 3000, 90, NULL, '9999010000007130', 'CARD', 'CREATED', NULL, NULL, NULL, '2027-03-09 01:00:00+00', NULL, '2027-03-09 01:01:00+00'),
	('41902d80-47f6-441f-bea4-7d3d59dc00a7', 6, 'ad397d71-131b-46d1-8019-5c8131262889', 'americano', '{"en": "Americano", "ko": "아메리카노"}', 3000, 90, '+821020007000', NULL, 'REWARD_CASH', 'PAID', NULL, NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', '2027-03-09 01:01:00+00');
INSERT INTO public.outbox OVERRIDING SYSTEM VALUE VALUES
	(8, '+821030000044', '[Transit Card] 010-3000-0043 asks you to pay for a ₩10,000 transit card recharge. http://localhost/r/5e1469c2-6ee4-4b43-8fda-5efcb585d5d8', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(9, '+821030000047', '[Transit Card] 010-3000-0046 asks you to pay for a ₩10,000 transit card recharge. http://localhost/r/5cadf135-e45e-4aa3-9c0e-2a836875b0e0', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(10, '+821030000050', '[Transit Card] 010-3000-0049 asks you to pay for a ₩10,000 transit card recharge. http://localhost/r/fc3e8f6b-6989-410a-b8e5-a13bbabe2873', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(11, '+821030000049', '[Transit Card] Your ₩10,000 request was declined.', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(12, '+821030000050', '[Transit Card] You declined the ₩10,000 request from 010-3000-0049.', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(13, '+821030000053', '[Transit Card] 010-3000-0052 asks you to pay for a ₩10,000 transit card recharge. http://localhost/r/849daa36-cef7-49f9-ae23-2cc07f0b15b2', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(14, '+821030000056', '[Transit Card] 010-3000-0055 asks you to pay for a ₩10,000 transit card recharge. http://localhost/r/d7eef802-e9d3-4471-9e6b-898285feec8b', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(15, '+821030000055', '[Transit Card] Your ₩10,000 request was paid. Hold your card to your phone within 24 hours to load it.', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(16, '+821030000056', '[Transit Card] You paid ₩10,000 for 010-3000-0055. If it is not loaded within 24 hours, you get it back. http://localhost/r/d7eef802-e9d3-4471-9e6b-898285feec8b', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(17, '+821030000059', '[Transit Card] 010-3000-0058 asks you to pay for a ₩10,000 transit card recharge. http://localhost/r/62d09043-7ed0-42a5-96f4-afe0391ad8b7', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(18, '+821030000058', '[Transit Card] Your ₩10,000 request was paid. Hold your card to your phone within 24 hours to load it.', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(19, '+821030000059', '[Transit Card] You paid ₩10,000 for 010-3000-0058. If it is not loaded within 24 hours, you get it back. http://localhost/r/62d09043-7ed0-42a5-96f4-afe0391ad8b7', '2027-03-09 01:01:00+00', '2027-03-12 01:00:00+00'),
	(20, '+821020007000', '[Transit Card] 010-3000-0061 sent you a gift: Americano. Code 5282-7058-6417, valid until 2027-06-07.', '2027-03-09 01:01:00+00', '2027-06-07 14:59:59+00');
INSERT INTO public.payments VALUES
	('d4466da0-ff12-4bd6-ae66-200cea99c4ae', 'b1b4f7ed-a607-45bf-8885-031297338a1e', 'c65d0356-8d88-4952-adc5-c820be94d0da', 'CREDIT_CARD', 7000, 3000, 'PAID', NULL, NULL, NULL, 'TEST-D4466DA0', NULL, '2027-03-02 01:00:00+00', '2027-03-02 01:02:00+00', NULL),
	('f5061408-bcf6-421b-b8bc-9452ad343c50', '22c4b502-aa8d-49ad-87ca-5e75712bc814', 'e9689e69-91f0-4d4a-9e65-49325501f25a', 'CREDIT_CARD', 7000, 3000, 'PAID', NULL, NULL, NULL, 'TEST-F5061408', NULL, '2027-03-02 01:00:00+00', '2027-03-02 01:02:00+00', NULL),
	('b3422bf1-364d-44cf-ac39-20f682775c5d', 'a383cdea-7982-4f34-8b03-afbeb7f5be8c', 'd92b3dc1-7c6a-4fb0-872e-3256bb4516e5', 'CREDIT_CARD', 7000, 3000, 'PAID', NULL, NULL, NULL, 'TEST-B3422BF1', NULL, '2027-03-02 01:00:00+00', '2027-03-02 01:02:00+00', NULL),
	('c55ffb33-457e-46fe-914d-2ba84815e422', '44477940-dd33-4529-be6b-1ab0ef44fd80', '0d6af7c4-2498-4e4c-98bb-5fefe20d94bd', 'CREDIT_CARD', 7000, 3000, 'PAID', NULL, NULL, NULL, 'TEST-C55FFB33', NULL, '2027-03-02 01:00:00+00', '2027-03-02 01:02:00+00', NULL),
	('16df786b-9a93-4fb0-bfb2-e609c7482385', '1885eaac-e79c-455e-a429-fda557638b85', '59a57703-d39c-4bb7-8ed4-2a9894ffc067', 'CREDIT_CARD', 10000, 0, 'PAID', NULL, NULL, NULL, 'TEST-16DF786B', NULL, '2027-03-02 01:00:00+00', '2027-03-02 01:02:00+00', NULL),
	('e48efb15-bdb1-4b03-b399-721162c41932', '905e22c8-9c59-43c7-b95a-83fb3788ee8f', '7e2b212b-b402-466a-a481-ad63067951aa', 'CREDIT_CARD', 7000, 3000, 'PAID', NULL, NULL, NULL, 'TEST-E48EFB15', NULL, '2027-03-06 01:00:00+00', '2027-03-06 01:02:00+00', NULL),
	('2ad05c70-16d1-45b9-8631-ac114b8a5821', '63019a52-2581-43b6-ba61-c20c4f1144c9', 'aa133429-b109-423e-b628-fedb7405ef17', 'CREDIT_CARD', 10000, 0, 'PAID', NULL, NULL, NULL, 'TEST-2AD05C70', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00', NULL),
	('1908fc1b-d46e-4dae-be40-87c00e7a0c5a', 'a65e9f60-e10c-4f8e-9556-76c91c7a7386', '73b052ac-2ffe-4101-a99d-b210046993c2', 'CREDIT_CARD', 7000, 3000, 'FAILED', NULL, NULL, 'CREDIT_LIMIT', NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00', NULL),
	('a25e7b75-6cf0-4ccb-9d34-34837c633157', 'd3e1b117-d055-450a-95ca-8402a2de5ef5', '2ff6d86c-0bcd-4631-b808-9a18f3b8d623', 'CREDIT_CARD', 7000, 3000, 'PENDING', NULL, NULL, NULL, NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00', '2027-03-09 01:00:15+00'),
	('00a226a1-a90e-4f9b-977e-f771702d51ec', '811fcd60-d5ec-4fff-8f38-5619ddc5425e', 'c67e676b-c63c-477e-9f07-0bcf8397cd25', 'MOBILE_PAY', 7000, 3000, 'PENDING', 'APPROVAL', 'http://localhost/sandbox/approvals/00a226a1-a90e-4f9b-977e-f771702d51ec', NULL, NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:10:00+00', '2027-03-09 01:00:15+00'),
	('fc5774d2-b38b-4050-8e33-00cd9550f9e5', 'd1597c91-a4c4-4c3e-9bbd-60ad48f482f9', '32beea56-2419-4e08-a037-9931c7456dd7', 'ACCOUNT_TRANSFER', 7000, 3000, 'PENDING', 'CODE', NULL, NULL, NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:03:00+00', '2027-03-09 01:00:15+00'),
	('ca00c316-8fb1-429a-a4f6-a558a012c6e9', '4764fb51-57a7-4913-8753-9d7864e88dd6', '0a14aa0a-718f-4229-b6fc-be07547e5ec8', 'CREDIT_CARD', 7000, 3000, 'PAID', NULL, NULL, NULL, 'TEST-CA00C316', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00', NULL),
	('6c365dda-6802-4558-ae97-b3f08de4fdce', 'db8214b5-9a6b-40c1-94db-22b1a9986ea1', '18cc61a1-dbdd-460c-ab89-9f3b88276afd', 'MOBILE_PAY', 7000, 3000, 'CANCELLING', NULL, 'http://localhost/sandbox/approvals/6c365dda-6802-4558-ae97-b3f08de4fdce', 'PAYMENT_CANCELLED', NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:10:00+00', '2027-03-09 01:00:15+00'),
	('8176f642-e331-4a3f-afda-4ea096cbaae8', 'c473f46b-90af-477f-9305-e85ef49e8d30', 'd52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4', 'CREDIT_CARD', 7000, 3000, 'PAID', NULL, NULL, NULL, 'TEST-8176F642', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00', NULL),
	('154289b7-75a5-4313-9cb4-f9db7a881053', 'fc7491d7-370d-46e2-ac4b-eccba1f317d1', 'a54dd78b-9998-493f-841e-3350abe6872a', 'CREDIT_CARD', 7000, 3000, 'PAID', NULL, NULL, NULL, 'TEST-154289B7', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00', NULL),
	('4809547f-cfd0-4c5d-9fd8-6ee56afecea7', 'f4826ec0-6314-4075-a7e7-abcf0df4d0cf', 'a958f985-26a4-4edd-97d5-32a85fc6f2a1', 'CREDIT_CARD', 7000, 3000, 'PAID', NULL, NULL, NULL, 'TEST-4809547F', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00', NULL),
	('c619fa82-59cc-42bb-b82c-3b8b2fe1b4c7', '49dfb102-d4cb-458f-9db2-bdcb248d73ac', '74e97daf-4d8c-4126-ab86-2f770c844c63', 'CREDIT_CARD', 7000, 3000, 'PAID', NULL, NULL, NULL, 'TEST-C619FA82', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00', NULL),
	('136f0efa-0b7e-4013-956c-c92fe3519ee9', '2796fed2-183d-4b2f-9d5c-73651466583f', 'd51fe84f-30a1-4eb9-b271-ec8d05ff316b', 'MOBILE_PAY', 10000, 0, 'PENDING', 'APPROVAL', 'http://localhost/sandbox/approvals/136f0efa-0b7e-4013-956c-c92fe3519ee9', NULL, NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:10:00+00', '2027-03-09 01:00:15+00'),
	('529fe60b-8c84-4a28-a7a7-18f0c786740d', '3e27b5fe-77d6-40d2-a095-6b4c323d92bf', '5cb07b71-fd7e-46f4-9560-28b1892adcb1', 'CREDIT_CARD', 10000, 0, 'PAID', NULL, NULL, NULL, 'TEST-529FE60B', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00', NULL),
	('ab0e8b9f-d2fc-40df-b382-77efe25dcb96', '239ce406-c7ba-4ae5-a9cf-3207c8cad60c', '69b49828-0829-40e8-9183-af3862b5e7c8', 'CREDIT_CARD', 10000, 0, 'PAID', NULL, NULL, NULL, 'TEST-AB0E8B9F', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00', NULL),
	('649d183f-b027-457a-917c-3f00c4c9b458', '6223ac37-e199-4e2a-a6e4-cad4f3e91411', '4ec84e55-254b-4959-9ea9-104ca72fda12', 'CREDIT_CARD', 10000, 0, 'PAID', NULL, NULL, NULL, 'TEST-649D183F', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00', NULL);
INSERT INTO public.quotas VALUES
	('nC7YYOFK50imqocFrXvdexqXPP52B1zYNfuBZxjCFh4', 1, '2027-03-10 01:00:00+00'),
	('khIhFEc27HUQ52AhFXsT98MPAI3dL3L16jLbcqE3hBQ', 1, '2027-03-10 01:00:00+00'),
	('GPsVBxA9ugvGFrH0qCNSVeBN9YPPs-snZ_jllRclG9g', 1, '2027-03-10 01:00:00+00'),
	('awNcZOEqXvCN9S6uFZqTqlFN9MrScNzO-Su2Jyy6pRM', 1, '2027-03-10 01:00:00+00'),
	('0y09JfyEXJkRHpqSquvBcCzuiXMe03ONRuvePPwDUYQ', 1, '2027-03-10 01:00:00+00'),
	('kO1EjKwGvejvIKHxry3P8RNTmkq-8bjV22nVgyuC8gE', 1, '2027-03-10 01:00:00+00'),
	('-suzkbeOVMDrqaUKNYXGTYqeyK5-UCHgtdQp0RfpQFo', 1, '2027-03-10 01:00:00+00'),
	('PNaKXkfPInvTGCYa7e34IDwuebWCTHnjGWP3C5eLuQ4', 1, '2027-03-10 01:00:00+00'),
	('wMiq1txUpAulL0Cepq4t0-nWw5K4-a-pW1H5Eh8_otY', 1, '2027-03-10 01:00:00+00'),
	('itg5ljSDxrfT-4gD-B9z-ycXVeTqpC_izqICMOfIL_k', 1, '2027-03-10 01:00:00+00'),
	('Egsr5CgbjTzEBu45sQjBOUSjba8Ff_XbNFuoeWIj43A', 1, '2027-03-10 01:00:00+00'),
	('7KUMYXuzHHBaIlhSyRb6uqYUQL1SNw02NZ8c2gtwhkg', 1, '2027-03-10 01:00:00+00'),
	('ISNhAAKrI_YsiYiipwttfrt5Toa668vg-fFYTVsXKqo', 1, '2027-03-10 01:00:00+00'),
	('DT-ZL8zrGXjv_gPcRSK-DXgX-l2XGw6meqW00zi-MT8', 1, '2027-03-10 01:00:00+00'),
	('RPB0eIS-UXVctcygjM4MeTL3RzQWCebI5Meod-BMkJE', 1, '2027-03-10 01:00:00+00'),
	('IHlqGqQOIMrZYGpRRBYQPbQrzg2hSrwVc2JKiNJ3hYs', 1, '2027-03-10 01:00:00+00'),
	('v_0VzYwN97UK_MkYUYvVAoo6Y68y9N4tQOGeE0H_WQA', 1, '2027-03-10 01:00:00+00'),
	('tQf-0JaY4GXbMt8H-zmG0wi8CLb8Hl5j-ce2315mves', 1, '2027-03-10 01:00:00+00'),
	('PzOrQ4DUtKGk6QV-T9WfmV4HNTB2QBniVDXlBqzktP8', 30, '2027-03-10 01:00:00+00'),
	('KQOTCh5zjogDn6u7u9C18Nucc44ot2APj1DmgpcmZL8', 1, '2027-03-10 01:00:00+00'),
	('0MdlQ-6M5_LbGxR3UlkOzPfMVE75845nchBPiwZhXtk', 1, '2027-03-10 01:00:00+00'),
	('NWZZeQtwoE6X46QtFlwuwfjcg-3QLxGmIV_3mOe6N70', 1, '2027-03-10 01:00:00+00'),
	('DS5u4fKj6s2kOAqwFAypB2HPSyTAPWFzMANVKQ03dsM', 1, '2027-03-10 01:00:00+00'),
	('HKn04VdeNO-veGj0RWphs23iLGsPKRCN4yuFszHUmxQ', 1, '2027-03-10 01:00:00+00'),
	('_qMp2-Dm7FAw0__eKzZKXcz665Nec4J8mmzTF6Pl1yA', 1, '2027-03-10 01:00:00+00'),
	('FNCXi8OwY6OBt78X2R57uTmauxksNzFMwPMkuWD_6dY', 1, '2027-03-10 01:00:00+00'),
	('mkMRSm0VabeceDg6UsxBlRKcUQBRHsHhRkDMgzK3j40', 1, '2027-03-10 01:00:00+00'),
	('UFeTWuEjT0JmwQmcRoTnlehyO8Q5WMm0WtUh0-p6VyI', 1, '2027-03-10 01:00:00+00'),
	('fmowcIVhxOMAgpTyUdFpS2SRkfSKApd7Mqrmf8G1dd8', 1, '2027-03-10 01:00:00+00'),
	('jpp3ImfCLUAHy5QmAWpnzzJ5qq6PcJ_suqztmAwOcTU', 1, '2027-03-10 01:00:00+00'),
	('nqgqh5J7XfUVsotEUUGat8VCT6pt5B9HpHBo6UKlvNI', 1, '2027-03-10 01:00:00+00'),
	('UL5ony8JQcNdQSWKxbNtRvYv8b7beKoWStBZx5nvE5Q', 1, '2027-03-10 01:00:00+00'),
	('iLkZNPtb_cE92l6Ip4bo3MOTVPwCV1iOmVBLhlNI9t0', 1, '2027-03-10 01:00:00+00'),
	('YJDMZvJ3RtdUyeevbnMbVIgGiKs24HoXKelaC1G39Lc', 1, '2027-03-10 01:00:00+00'),
	('NveAxqj5pCDo4YAiE38_-lpBv5vlOr-Iq8CMXP8GLas', 1, '2027-03-10 01:00:00+00'),
	('rulBF55MPV-oLGYnVkCOapuKC_jXMt6ChTLuWDpjfAk', 1, '2027-03-10 01:00:00+00'),
	('I8xlCiUuZM30v-T2C0T08yIlvIQ0nCkIu1p0dv_iqVU', 1, '2027-03-10 01:00:00+00'),
	('Kt_VDpssORGCK5T9DpeoCC61QQjD-sEgGvH7gRntyDU', 1, '2027-03-10 01:00:00+00'),
	('v_h8yJ8TrEqbNDd71G6wevww5ooU0w_kXdvNh72pmjM', 1, '2027-03-10 01:00:00+00'),
	('MJI1bZ-36WjQ2DVV6ntQWV659Xpvi7KXSxNcMpBVl5M', 1, '2027-03-10 01:00:00+00'),
	('y4kNG7ks3nGxhlTSQ5DisocxdTI-O7MqCWqGopmPshw', 1, '2027-03-10 01:00:00+00'),
	('X3ByDJBbvM5L6NXnWnabM4Fy2cVi-b6YYind5qWS-dA', 1, '2027-03-10 01:00:00+00'),
	('7PTQv7fkDx5cLEHH_3TF_y6Udh5vPBi_DYxHmre-7V0', 1, '2027-03-10 01:00:00+00'),
	('yC92a5fp7XRCaLUg6rgTOH6heTkSCh6pNscH-huH1ek', 1, '2027-03-10 01:00:00+00'),
	('QFZdWP7UXtrBigqP_BBwrdDKXWh2_JOV5ZJvV8YlRjk', 1, '2027-03-10 01:00:00+00'),
	('ztmKWvcG3-gxJFpk9I97zk7xc-dNLc4JMP18GJ-WbdY', 1, '2027-03-10 01:00:00+00'),
	('RUmvlikK23XMIN2A1bFofs2Fg7f9If0YMx8s1FRpaQ4', 1, '2027-03-10 01:00:00+00'),
	('84YgHL-gZWJ-5Hx1nqalDX3jCSXKSuoqPS2iuhj1oN8', 1, '2027-03-10 01:00:00+00'),
	('98TfWCebiAq9Gi7ngXRSI3_B1g5qRQK_8Gdj4k2cO5Y', 1, '2027-03-10 01:00:00+00'),
	('k5PNWsFcI8x2PVO6bbtju4RD4SQJI8Gxc0q5m-HyQmE', 1, '2027-03-10 01:00:00+00');
INSERT INTO public.recharges OVERRIDING SYSTEM VALUE VALUES
	('a383cdea-7982-4f34-8b03-afbeb7f5be8c', 3, 'd92b3dc1-7c6a-4fb0-872e-3256bb4516e5', 'd92b3dc1-7c6a-4fb0-872e-3256bb4516e5', NULL, '9999010000000054', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'LOADING', 'b3422bf1-364d-44cf-ac39-20f682775c5d', '82693233-61ce-4a9e-bfd4-db9e36d6da7e', NULL, '2027-03-02 01:00:00+00', '2027-03-02 01:00:00+00', '2027-03-03 01:00:00+00', NULL, NULL),
	('22c4b502-aa8d-49ad-87ca-5e75712bc814', 2, 'e9689e69-91f0-4d4a-9e65-49325501f25a', 'e9689e69-91f0-4d4a-9e65-49325501f25a', NULL, '9999010000000052', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'PAID', 'f5061408-bcf6-421b-b8bc-9452ad343c50', NULL, NULL, '2027-03-02 01:00:00+00', '2027-03-02 01:00:00+00', '2027-03-03 01:00:00+00', 'NOT_LOADED', NULL),
	('1885eaac-e79c-455e-a429-fda557638b85', 5, '8aa8ed30-0913-4e11-bc4f-095fc292aafc', '59a57703-d39c-4bb7-8ed4-2a9894ffc067', 'd7821b13-8640-479d-82d9-d27fd638e8a8', '9999010000006471', 'TMONEY', 20000, NULL, 10000, 0, 'CREDIT_CARD', 'REFUNDED', '16df786b-9a93-4fb0-bfb2-e609c7482385', NULL, NULL, '2027-03-02 01:00:00+00', '2027-03-02 01:00:00+00', '2027-03-03 01:00:00+00', 'NOT_LOADED', NULL),
	('b1b4f7ed-a607-45bf-8885-031297338a1e', 1, 'c65d0356-8d88-4952-adc5-c820be94d0da', 'c65d0356-8d88-4952-adc5-c820be94d0da', NULL, '9999010000000050', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'REFUNDED', 'd4466da0-ff12-4bd6-ae66-200cea99c4ae', NULL, NULL, '2027-03-02 01:00:00+00', '2027-03-02 01:00:00+00', '2027-03-03 01:00:00+00', 'NOT_LOADED', NULL),
	('44477940-dd33-4529-be6b-1ab0ef44fd80', 4, '0d6af7c4-2498-4e4c-98bb-5fefe20d94bd', '0d6af7c4-2498-4e4c-98bb-5fefe20d94bd', NULL, '9999010000000056', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'LOADED', 'c55ffb33-457e-46fe-914d-2ba84815e422', 'b6f0eb46-7a18-40fa-aae5-c271685cf70d', NULL, '2027-03-02 01:00:00+00', '2027-03-02 01:00:00+00', '2027-03-03 01:00:00+00', NULL, '2027-03-06 01:00:00+00'),
	('905e22c8-9c59-43c7-b95a-83fb3788ee8f', 6, '7e2b212b-b402-466a-a481-ad63067951aa', '7e2b212b-b402-466a-a481-ad63067951aa', NULL, '9999010000006475', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'PAID', 'e48efb15-bdb1-4b03-b399-721162c41932', NULL, NULL, '2027-03-06 01:00:00+00', '2027-03-06 01:00:00+00', '2027-03-07 01:00:00+00', 'CANCELLED', NULL),
	('acfe33dd-11f2-43ab-b5b6-b741b6fccf94', 7, '78890c3b-cfaf-457c-852a-59937a5617da', '78890c3b-cfaf-457c-852a-59937a5617da', NULL, '9999010000006598', 'TMONEY', 20000, NULL, 10000, 0, 'CREDIT_CARD', 'CREATED', NULL, NULL, NULL, '2027-03-09 01:00:00+00', NULL, NULL, NULL, NULL),
	('63019a52-2581-43b6-ba61-c20c4f1144c9', 8, 'aa133429-b109-423e-b628-fedb7405ef17', 'aa133429-b109-423e-b628-fedb7405ef17', NULL, '9999010000006600', 'TMONEY', 20000, NULL, 10000, 0, 'CREDIT_CARD', 'PAID', '2ad05c70-16d1-45b9-8631-ac114b8a5821', NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', '2027-03-10 01:00:00+00', NULL, NULL),
	('a65e9f60-e10c-4f8e-9556-76c91c7a7386', 9, '73b052ac-2ffe-4101-a99d-b210046993c2', '73b052ac-2ffe-4101-a99d-b210046993c2', NULL, '9999010000006602', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'FAILED', '1908fc1b-d46e-4dae-be40-87c00e7a0c5a', NULL, NULL, '2027-03-09 01:00:00+00', NULL, NULL, NULL, NULL),
	('d3e1b117-d055-450a-95ca-8402a2de5ef5', 10, '2ff6d86c-0bcd-4631-b808-9a18f3b8d623', '2ff6d86c-0bcd-4631-b808-9a18f3b8d623', NULL, '9999010000006604', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'CREATED', 'a25e7b75-6cf0-4ccb-9d34-34837c633157', NULL, NULL, '2027-03-09 01:00:00+00', NULL, NULL, NULL, NULL),
	('811fcd60-d5ec-4fff-8f38-5619ddc5425e', 11, 'c67e676b-c63c-477e-9f07-0bcf8397cd25', 'c67e676b-c63c-477e-9f07-0bcf8397cd25', NULL, '9999010000006606', 'TMONEY', 20000, NULL, 10000, 3000, 'MOBILE_PAY', 'CREATED', '00a226a1-a90e-4f9b-977e-f771702d51ec', NULL, NULL, '2027-03-09 01:00:00+00', NULL, NULL, NULL, NULL),
	('d1597c91-a4c4-4c3e-9bbd-60ad48f482f9', 12, '32beea56-2419-4e08-a037-9931c7456dd7', '32beea56-2419-4e08-a037-9931c7456dd7', NULL, '9999010000006729', 'TMONEY', 20000, NULL, 10000, 3000, 'ACCOUNT_TRANSFER', 'CREATED', 'fc5774d2-b38b-4050-8e33-00cd9550f9e5', NULL, NULL, '2027-03-09 01:00:00+00', NULL, NULL, NULL, NULL),
	('4764fb51-57a7-4913-8753-9d7864e88dd6', 13, '0a14aa0a-718f-4229-b6fc-be07547e5ec8', '0a14aa0a-718f-4229-b6fc-be07547e5ec8', NULL, '9999010000006731', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'PAID', 'ca00c316-8fb1-429a-a4f6-a558a012c6e9', NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', '2027-03-10 01:00:00+00', 'CANCELLED', NULL),
	('db8214b5-9a6b-40c1-94db-22b1a9986ea1', 14, '18cc61a1-dbdd-460c-ab89-9f3b88276afd', '18cc61a1-dbdd-460c-ab89-9f3b88276afd', NULL, '9999010000006733', 'TMONEY', 20000, NULL, 10000, 3000, 'MOBILE_PAY', 'CREATED', '6c365dda-6802-4558-ae97-b3f08de4fdce', NULL, NULL, '2027-03-09 01:00:00+00', NULL, NULL, NULL, NULL),
	('c473f46b-90af-477f-9305-e85ef49e8d30', 15, 'd52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4', 'd52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4', NULL, '9999010000006735', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'LOADING', '8176f642-e331-4a3f-afda-4ea096cbaae8', 'd8b0c14e-8648-496f-911d-7c3d539dc86e', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', '2027-03-10 01:00:00+00', NULL, NULL),
	('fc7491d7-370d-46e2-ac4b-eccba1f317d1', 16, 'a54dd78b-9998-493f-841e-3350abe6872a', 'a54dd78b-9998-493f-841e-3350abe6872a', NULL, '9999010000006737', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'LOADING', '154289b7-75a5-4313-9cb4-f9db7a881053', '14114e06-5d87-423b-982a-62ed13cb98d3', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', '2027-03-10 01:00:00+00', NULL, NULL),
	('f4826ec0-6314-4075-a7e7-abcf0df4d0cf', 17, 'a958f985-26a4-4edd-97d5-32a85fc6f2a1', 'a958f985-26a4-4edd-97d5-32a85fc6f2a1', NULL, '9999010000006860', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'LOADING', '4809547f-cfd0-4c5d-9fd8-6ee56afecea7', '0dfc04ee-5afd-44d0-a56c-d415f6b73da2', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', '2027-03-10 01:00:00+00', NULL, NULL),
	('49dfb102-d4cb-458f-9db2-bdcb248d73ac', 18, '74e97daf-4d8c-4126-ab86-2f770c844c63', '74e97daf-4d8c-4126-ab86-2f770c844c63', NULL, '9999010000006862', 'TMONEY', 20000, NULL, 10000, 3000, 'CREDIT_CARD', 'LOADED', 'c619fa82-59cc-42bb-b82c-3b8b2fe1b4c7', '9486bcbe-7043-431b-8996-4bf4a0b1c841', 30000, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', '2027-03-10 01:00:00+00', NULL, '2027-03-09 01:00:00+00'),
	('2796fed2-183d-4b2f-9d5c-73651466583f', 19, '17392c7e-22e0-4af8-bd38-aa8c055555f6', 'd51fe84f-30a1-4eb9-b271-ec8d05ff316b', '849daa36-cef7-49f9-ae23-2cc07f0b15b2', '9999010000006995', 'TMONEY', 20000, NULL, 10000, 0, 'MOBILE_PAY', 'CREATED', '136f0efa-0b7e-4013-956c-c92fe3519ee9', NULL, NULL, '2027-03-09 01:00:00+00', NULL, NULL, NULL, NULL),
	('3e27b5fe-77d6-40d2-a095-6b4c323d92bf', 20, 'f0219bf7-4349-49d4-9f91-0c4259b07314', '5cb07b71-fd7e-46f4-9560-28b1892adcb1', 'd7eef802-e9d3-4471-9e6b-898285feec8b', '9999010000006998', 'TMONEY', 20000, NULL, 10000, 0, 'CREDIT_CARD', 'PAID', '529fe60b-8c84-4a28-a7a7-18f0c786740d', NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', '2027-03-10 01:00:00+00', NULL, NULL),
	('239ce406-c7ba-4ae5-a9cf-3207c8cad60c', 21, 'a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7', '69b49828-0829-40e8-9183-af3862b5e7c8', '62d09043-7ed0-42a5-96f4-afe0391ad8b7', '9999010000007122', 'TMONEY', 20000, NULL, 10000, 0, 'CREDIT_CARD', 'LOADED', 'ab0e8b9f-d2fc-40df-b382-77efe25dcb96', '0e89571f-dce3-4362-96a1-94147040934d', 30000, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', '2027-03-10 01:00:00+00', NULL, '2027-03-09 01:00:00+00'),
	('6223ac37-e199-4e2a-a6e4-cad4f3e91411', 22, '4ec84e55-254b-4959-9ea9-104ca72fda12', '4ec84e55-254b-4959-9ea9-104ca72fda12', NULL, NULL, 'TMONEY', 0, NULL, 10000, 0, 'CREDIT_CARD', 'PAID', '649d183f-b027-457a-917c-3f00c4c9b458', NULL, NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00', NULL, NULL);
INSERT INTO public.refunds VALUES
	('1885eaac-e79c-455e-a429-fda557638b85', 'DONE', 0, '2027-03-06 01:00:00+00', '2027-03-06 01:00:00+00', NULL),
	('b1b4f7ed-a607-45bf-8885-031297338a1e', 'DONE', 0, '2027-03-06 01:00:00+00', '2027-03-06 01:00:00+00', NULL),
	('22c4b502-aa8d-49ad-87ca-5e75712bc814', 'STUCK', 9, '2027-03-06 01:00:00+00', NULL, NULL),
	('905e22c8-9c59-43c7-b95a-83fb3788ee8f', 'STUCK', 9, '2027-03-06 01:00:00+00', NULL, NULL),
	('4764fb51-57a7-4913-8753-9d7864e88dd6', 'PENDING', 1, '2027-03-09 01:00:00+00', NULL, '2027-03-09 01:01:00+00');
INSERT INTO public.request_blocks VALUES
	('9ae34b55-defc-4d0a-8d2f-40ea24d90be4', 'OMYHQEdIqNYUUui9P_AZuqP5z7CH5418H6rZxAmg4L4');
INSERT INTO public.requests OVERRIDING SYSTEM VALUE VALUES
	('d7821b13-8640-479d-82d9-d27fd638e8a8', 2, '8aa8ed30-0913-4e11-bc4f-095fc292aafc', '+821030000013', '9999010000006471', 'TMONEY', 20000, NULL, 10000, '버스비 부탁해요', 'EXPIRED', 'REFUNDED', false, '1885eaac-e79c-455e-a429-fda557638b85', '2027-03-02 01:00:00+00', '2027-03-05 01:00:00+00', NULL, '2027-03-02 01:00:00+00', '2027-03-06 01:00:00+00'),
	('a8366597-0e93-49e1-bc79-ea110f046dca', 1, 'b0704662-2605-4eb0-b3c2-e83f55514a86', '+821030000010', '9999010000006468', 'TMONEY', 20000, NULL, 10000, '버스비 부탁해요', 'EXPIRED', 'TIMED_OUT', false, NULL, '2027-03-02 01:00:00+00', '2027-03-05 01:00:00+00', NULL, NULL, '2027-03-05 01:00:00+00'),
	('5e1469c2-6ee4-4b43-8fda-5efcb585d5d8', 3, '4282c2c7-5bd0-41e9-86ea-e26effc93157', '+821030000044', '9999010000006865', 'TMONEY', 20000, NULL, 10000, '버스비 부탁해요', 'SENT', NULL, false, NULL, '2027-03-09 01:00:00+00', '2027-03-12 01:00:00+00', NULL, NULL, NULL),
	('5cadf135-e45e-4aa3-9c0e-2a836875b0e0', 4, '2ab14f58-8347-467a-803f-fcb51f08d9d8', '+821030000047', '9999010000006868', 'TMONEY', 20000, NULL, 10000, '버스비 부탁해요', 'EXPIRED', 'WITHDRAWN', false, NULL, '2027-03-09 01:00:00+00', '2027-03-12 01:00:00+00', NULL, NULL, '2027-03-09 01:00:00+00'),
	('fc3e8f6b-6989-410a-b8e5-a13bbabe2873', 5, '6a3f34de-9c1c-43c6-ba1e-054bbce959c7', '+821030000050', '9999010000006992', 'TMONEY', 20000, NULL, 10000, '버스비 부탁해요', 'DECLINED', 'DECLINED', false, NULL, '2027-03-09 01:00:00+00', '2027-03-12 01:00:00+00', NULL, NULL, '2027-03-09 01:00:00+00'),
	('849daa36-cef7-49f9-ae23-2cc07f0b15b2', 6, '17392c7e-22e0-4af8-bd38-aa8c055555f6', '+821030000053', '9999010000006995', 'TMONEY', 20000, NULL, 10000, '버스비 부탁해요', 'SENT', NULL, true, '2796fed2-183d-4b2f-9d5c-73651466583f', '2027-03-09 01:00:00+00', '2027-03-12 01:00:00+00', NULL, NULL, NULL),
	('d7eef802-e9d3-4471-9e6b-898285feec8b', 7, 'f0219bf7-4349-49d4-9f91-0c4259b07314', '+821030000056', '9999010000006998', 'TMONEY', 20000, NULL, 10000, '버스비 부탁해요', 'PAID', NULL, false, '3e27b5fe-77d6-40d2-a095-6b4c323d92bf', '2027-03-09 01:00:00+00', '2027-03-12 01:00:00+00', NULL, '2027-03-09 01:00:00+00', NULL),
	('62d09043-7ed0-42a5-96f4-afe0391ad8b7', 8, 'a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7', '+821030000059', '9999010000007122', 'TMONEY', 20000, NULL, 10000, '버스비 부탁해요', 'LOADED', NULL, false, '239ce406-c7ba-4ae5-a9cf-3207c8cad60c', '2027-03-09 01:00:00+00', '2027-03-12 01:00:00+00', NULL, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00');
INSERT INTO public.resolutions OVERRIDING SYSTEM VALUE VALUES
	(1, '44477940-dd33-4529-be6b-1ab0ef44fd80', 'LOAD', 'loaded', 'on-call', 'Issuer''s file', '2027-03-06 01:00:00+00');
INSERT INTO public.reward_entries OVERRIDING SYSTEM VALUE VALUES
	('b0ba1df4-88aa-4ec8-8cf6-53be7ed59a4a', 1, 'c65d0356-8d88-4952-adc5-c820be94d0da', 5000, 'AD', NULL, '2027-03-02 01:00:00+00'),
	('05d72833-e152-4eb4-99dc-2f8c9529c43b', 2, 'c65d0356-8d88-4952-adc5-c820be94d0da', -3000, 'SPEND', 'd4466da0-ff12-4bd6-ae66-200cea99c4ae', '2027-03-02 01:00:00+00'),
	('62a9578c-6072-4cdb-aa22-ba3592aaae9e', 3, 'e9689e69-91f0-4d4a-9e65-49325501f25a', 5000, 'AD', NULL, '2027-03-02 01:00:00+00'),
	('33129eb8-875d-4cca-a24b-1bfafa51dbae', 4, 'e9689e69-91f0-4d4a-9e65-49325501f25a', -3000, 'SPEND', 'f5061408-bcf6-421b-b8bc-9452ad343c50', '2027-03-02 01:00:00+00'),
	('ab66de05-aeb9-4049-8fb0-94efd3ec657c', 5, 'd92b3dc1-7c6a-4fb0-872e-3256bb4516e5', 5000, 'AD', NULL, '2027-03-02 01:00:00+00'),
	('4877437e-269a-4a63-97ef-53f9abaeaf26', 6, 'd92b3dc1-7c6a-4fb0-872e-3256bb4516e5', -3000, 'SPEND', 'b3422bf1-364d-44cf-ac39-20f682775c5d', '2027-03-02 01:00:00+00'),
	('4a326cbf-6e2b-42ed-bb3f-b6a314a3bdc9', 7, '0d6af7c4-2498-4e4c-98bb-5fefe20d94bd', 5000, 'AD', NULL, '2027-03-02 01:00:00+00'),
	('0abe5544-f3bd-4a5f-927c-88b3e37f16df', 8, '0d6af7c4-2498-4e4c-98bb-5fefe20d94bd', -3000, 'SPEND', 'c55ffb33-457e-46fe-914d-2ba84815e422', '2027-03-02 01:00:00+00'),
	('bd99640b-e03c-4436-be84-9a84cd950441', 9, 'b0704662-2605-4eb0-b3c2-e83f55514a86', 5000, 'AD', NULL, '2027-03-02 01:00:00+00'),
	('8e7a011c-ad68-4ce7-868e-e8a8ad6b33a5', 10, '8aa8ed30-0913-4e11-bc4f-095fc292aafc', 5000, 'AD', NULL, '2027-03-02 01:00:00+00'),
	('876efb5a-9f43-411d-bec9-8c43cd9ebb51', 11, 'f0fe083a-21a5-407d-85c0-21a94d0725bd', 5000, 'AD', NULL, '2027-03-02 01:00:00+00'),
	('0faa52c2-6fea-4bd3-9afa-cbb8599355a3', 12, 'c65d0356-8d88-4952-adc5-c820be94d0da', 3000, 'REFUND', 'b1b4f7ed-a607-45bf-8885-031297338a1e', '2027-03-06 01:00:00+00'),
	('a5531a3b-9524-41d5-af03-f484b20ddc6f', 13, '7e2b212b-b402-466a-a481-ad63067951aa', 5000, 'AD', NULL, '2027-03-06 01:00:00+00'),
	('6f136a2a-226b-4490-a091-50e72ca7ae7a', 14, '7e2b212b-b402-466a-a481-ad63067951aa', -3000, 'SPEND', 'e48efb15-bdb1-4b03-b399-721162c41932', '2027-03-06 01:00:00+00'),
	('9f207374-7bea-4ded-b1b1-2a44ef2d08f7', 15, '78890c3b-cfaf-457c-852a-59937a5617da', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('25e96f39-5704-4916-92da-26c27d3ee4c1', 16, 'aa133429-b109-423e-b628-fedb7405ef17', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('bf58dade-3869-46b2-a7f7-fb0a001d9337', 17, '73b052ac-2ffe-4101-a99d-b210046993c2', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('113c25ac-5ea4-40fd-bf3d-08db01d653ba', 18, '73b052ac-2ffe-4101-a99d-b210046993c2', -3000, 'SPEND', '1908fc1b-d46e-4dae-be40-87c00e7a0c5a', '2027-03-09 01:00:00+00'),
	('554d71fd-3a01-4ee3-a725-b1b75c8b6c6b', 19, '73b052ac-2ffe-4101-a99d-b210046993c2', 3000, 'REFUND', '1908fc1b-d46e-4dae-be40-87c00e7a0c5a', '2027-03-09 01:00:00+00'),
	('3e3987b0-be0c-40ec-8188-b19c2620b521', 20, '2ff6d86c-0bcd-4631-b808-9a18f3b8d623', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('8794b146-9905-4b29-9e02-296e710e56bd', 21, '2ff6d86c-0bcd-4631-b808-9a18f3b8d623', -3000, 'SPEND', 'a25e7b75-6cf0-4ccb-9d34-34837c633157', '2027-03-09 01:00:00+00'),
	('f1704c72-4a04-439b-b774-c820fb41c27c', 22, 'c67e676b-c63c-477e-9f07-0bcf8397cd25', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('399dec83-4099-4fcd-9e32-80db45388b26', 23, 'c67e676b-c63c-477e-9f07-0bcf8397cd25', -3000, 'SPEND', '00a226a1-a90e-4f9b-977e-f771702d51ec', '2027-03-09 01:00:00+00'),
	('6f5a403c-9522-4f6e-a367-eed4392dc53f', 24, '32beea56-2419-4e08-a037-9931c7456dd7', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('daf16d5a-ef76-4892-989a-6a5f4a54c605', 25, '32beea56-2419-4e08-a037-9931c7456dd7', -3000, 'SPEND', 'fc5774d2-b38b-4050-8e33-00cd9550f9e5', '2027-03-09 01:00:00+00'),
	('f0493875-6aa7-4631-9574-6956810f6998', 26, '0a14aa0a-718f-4229-b6fc-be07547e5ec8', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('be542e0d-72d7-4fcb-b379-187a7cb4e433', 27, '0a14aa0a-718f-4229-b6fc-be07547e5ec8', -3000, 'SPEND', 'ca00c316-8fb1-429a-a4f6-a558a012c6e9', '2027-03-09 01:00:00+00'),
	('306d5df2-a3e9-45c2-92e1-2baad46965fc', 28, '18cc61a1-dbdd-460c-ab89-9f3b88276afd', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('b506329a-eb41-4339-9f70-8870b195e4b5', 29, '18cc61a1-dbdd-460c-ab89-9f3b88276afd', -3000, 'SPEND', '6c365dda-6802-4558-ae97-b3f08de4fdce', '2027-03-09 01:00:00+00'),
	('a9cfd8e2-35f8-4ee8-b4c4-0054e238943e', 30, 'd52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('e892c7e3-0d16-4188-ae62-6aa893093b4e', 31, 'd52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4', -3000, 'SPEND', '8176f642-e331-4a3f-afda-4ea096cbaae8', '2027-03-09 01:00:00+00'),
	('55bc735b-d6b5-4468-96d8-60c2f82a9893', 32, 'a54dd78b-9998-493f-841e-3350abe6872a', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('00b712a8-1edb-4ef2-9c58-f0ba45011954', 33, 'a54dd78b-9998-493f-841e-3350abe6872a', -3000, 'SPEND', '154289b7-75a5-4313-9cb4-f9db7a881053', '2027-03-09 01:00:00+00'),
	('d92fcdbb-e5bc-474d-a0f7-91d5b35826cd', 34, 'a958f985-26a4-4edd-97d5-32a85fc6f2a1', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('e170f74b-48cf-43a8-ab1a-5e5bc897a61e', 35, 'a958f985-26a4-4edd-97d5-32a85fc6f2a1', -3000, 'SPEND', '4809547f-cfd0-4c5d-9fd8-6ee56afecea7', '2027-03-09 01:00:00+00'),
	('5964ac4e-0b63-434c-9950-1059616bf005', 36, '74e97daf-4d8c-4126-ab86-2f770c844c63', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('aa59e616-edea-4129-9878-c8f9e015e40e', 37, '74e97daf-4d8c-4126-ab86-2f770c844c63', -3000, 'SPEND', 'c619fa82-59cc-42bb-b82c-3b8b2fe1b4c7', '2027-03-09 01:00:00+00'),
	('c8ad5b26-8dc6-4c69-a113-9cdc67fae1be', 38, '74e97daf-4d8c-4126-ab86-2f770c844c63', 50, 'CHECKIN', NULL, '2027-03-09 01:00:00+00'),
	('21427811-d6f3-42fb-8f1c-41b69874661d', 39, '4282c2c7-5bd0-41e9-86ea-e26effc93157', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('79d4c7ed-6e16-451d-839a-c41f64e1d0f6', 40, '2ab14f58-8347-467a-803f-fcb51f08d9d8', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('6708a4e6-be09-4886-9125-5e87aca3e0a3', 41, '6a3f34de-9c1c-43c6-ba1e-054bbce959c7', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('3ae5156b-0bdc-43c1-87a2-9c8b55bd39f6', 42, '17392c7e-22e0-4af8-bd38-aa8c055555f6', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('e959a151-f73a-4977-a9b5-7f57fdb84595', 43, 'f0219bf7-4349-49d4-9f91-0c4259b07314', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('dadfef37-1ef0-480e-aa3f-08402918f71e', 44, 'a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('5bbe67d6-0420-4f9f-910c-584883d13f42', 45, '5da885f2-b254-49fd-9b9e-0438cd6878ad', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('719e60cb-c710-4f58-bfeb-661989bddaae', 46, '5da885f2-b254-49fd-9b9e-0438cd6878ad', -3000, 'SPEND', '57607e33-e8b3-4266-8379-7d212da4af8a', '2027-03-09 01:00:00+00'),
	('0435f542-aad4-473e-8455-b1bf3392fada', 47, '2877dcac-626d-42a3-b30c-7031634ca0f2', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('93ec3a75-5228-49c1-a472-8d3bddd5f29d', 48, '41ec7b6e-aa87-4b8a-b6cf-42f1f99fb81f', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('562dc320-a948-4d59-9791-196a97a69567', 49, '04ec486d-3871-4267-af2e-43e901669927', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('28847e63-3901-472e-9800-e98544db03cd', 50, 'ad397d71-131b-46d1-8019-5c8131262889', 5000, 'AD', NULL, '2027-03-09 01:00:00+00'),
	('e45f45f9-7d98-49d4-8828-b890277467c2', 51, 'ad397d71-131b-46d1-8019-5c8131262889', -3000, 'SPEND', '41902d80-47f6-441f-bea4-7d3d59dc00a7', '2027-03-09 01:00:00+00');
INSERT INTO public.sessions VALUES
	('WqkybEIu1T-syI5uFmQPYkvO9kHeSs75MI1j9oXhgxU', 'eead02b8-fbbe-4183-98a9-f10c588703ac', '2027-05-31 01:00:00+00'),
	('HaqurNr66dGfDbs4S57KzGDft_bp6YD3XpzsKW9rFMM', '59a57703-d39c-4bb7-8ed4-2a9894ffc067', '2027-05-31 01:00:00+00'),
	('hbdeUUeiY3tzYoJfBO4O7q2AFbTRqI_ulCFLJptJWyk', '78890c3b-cfaf-457c-852a-59937a5617da', '2027-06-07 01:00:00+00'),
	('_qcCN0rynOmeLCkSGFn5xU9JXlJ4cy2FZDrHSka54Po', 'aa133429-b109-423e-b628-fedb7405ef17', '2027-06-07 01:00:00+00'),
	('yZwOv_dEs9HrE-ZVJZiH0_j4fqZn_nOtEb6pFfZmW7Q', '73b052ac-2ffe-4101-a99d-b210046993c2', '2027-06-07 01:00:00+00'),
	('AKwaYLvxrLSW4k5mpHKwkzez2PrHIbL6QhIL7aqjriw', '2ff6d86c-0bcd-4631-b808-9a18f3b8d623', '2027-06-07 01:00:00+00'),
	('6fjd3zre12g_MsEYCegq-kncz_WeRwnokJeCH9wLgxU', 'c67e676b-c63c-477e-9f07-0bcf8397cd25', '2027-06-07 01:00:00+00'),
	('jNNeYp6FX3FRV3cj0h_l7-9VdnbY_-RiUXE2D_Dqm8A', '32beea56-2419-4e08-a037-9931c7456dd7', '2027-06-07 01:00:00+00'),
	('GJu7nUs48K1HtXIrbP26yQLV09nfdn8gKn7sQj26iyc', '0a14aa0a-718f-4229-b6fc-be07547e5ec8', '2027-06-07 01:00:00+00'),
	('PfY5DPt4ZLp2s7w_78NrpNweCMEXN-4si2s8kMLfQeg', '18cc61a1-dbdd-460c-ab89-9f3b88276afd', '2027-06-07 01:00:00+00'),
	('uDq7FODieiuOmE-I131IMImb_iIYb0mbx586EZA_i7c', 'd52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4', '2027-06-07 01:00:00+00'),
	('V6iUOPzT9OmQypoyKfHxyBv5gqQEH9m9PlPtRwARO4Q', 'a54dd78b-9998-493f-841e-3350abe6872a', '2027-06-07 01:00:00+00'),
	('2R0TsSTtHdbH2HUnbY9hhEqFgSl9wvZ8LYZ2s9l1Rtw', 'a958f985-26a4-4edd-97d5-32a85fc6f2a1', '2027-06-07 01:00:00+00'),
	('6f_6180EMCbGKWNenaRsI3gns97DAOiwywPYg0Lb1cQ', '74e97daf-4d8c-4126-ab86-2f770c844c63', '2027-06-07 01:00:00+00'),
	('abC4qNDTJKErvvKFMrMWaT8np60mfdJ1q4Ktzqxs32I', '4282c2c7-5bd0-41e9-86ea-e26effc93157', '2027-06-07 01:00:00+00'),
	('Two-H5waWq-gS8Qbtv4fDwAuf3wqVVxpPHrvcgH2WjA', '301c7647-298a-44b3-9685-2ceafe9b4890', '2027-06-07 01:00:00+00'),
	('l02D-k5ytTq3x7OTCyMDhhHIUic-_K27nV_IA4gNYLc', '2ab14f58-8347-467a-803f-fcb51f08d9d8', '2027-06-07 01:00:00+00'),
	('348o5aGoLLuNxV6537hwvoF_HkfzxJr0UtcxYmVy38Y', '7fef106e-9d6e-4374-96bb-b5a3971b190f', '2027-06-07 01:00:00+00'),
	('99EuShccxiegOtTBD7EvFzXU62mHbtB2pRJe9PYNxmY', '6a3f34de-9c1c-43c6-ba1e-054bbce959c7', '2027-06-07 01:00:00+00'),
	('h9VNshuXbJAPiUYDxqKwDZlejKbW1Iu-B0TU6zf2Tvo', '9ae34b55-defc-4d0a-8d2f-40ea24d90be4', '2027-06-07 01:00:00+00'),
	('1cgQLdPNqCE61jKI_K_asjRAd4BroQ8Juji52fH7odU', '17392c7e-22e0-4af8-bd38-aa8c055555f6', '2027-06-07 01:00:00+00'),
	('t_JIuG2nQuQmU6Pb9UADb9WOjQqo434DWcTcJSns2PQ', 'd51fe84f-30a1-4eb9-b271-ec8d05ff316b', '2027-06-07 01:00:00+00'),
	('9CtV24vI2R9mEomhRrGt8-vzpVR6gE30xdikZT_CzGI', 'f0219bf7-4349-49d4-9f91-0c4259b07314', '2027-06-07 01:00:00+00'),
	('aW8Js0QjEZXCtRRKZiuqDsQMkydMas_DcqUnCcl1Vb0', '5cb07b71-fd7e-46f4-9560-28b1892adcb1', '2027-06-07 01:00:00+00'),
	('9ucxyqfK2uBQm6BwyK6c5k6P7Gt52CkFx4GatTzWbew', 'a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7', '2027-06-07 01:00:00+00'),
	('J2h641NPV7bGW6fL1WldT2pxi88Zw2D3m1A3fdVm-yU', '69b49828-0829-40e8-9183-af3862b5e7c8', '2027-06-07 01:00:00+00'),
	('ZCsMC7o3VaWOL4YKx9sTM2xd-pWN1vO0TASDrdIzd7g', '5da885f2-b254-49fd-9b9e-0438cd6878ad', '2027-06-07 01:00:00+00'),
	('UW7MUg7iNwgyNqJKdqzatMnOeJzduVnfAhXVoU8IzmM', '2877dcac-626d-42a3-b30c-7031634ca0f2', '2027-06-07 01:00:00+00'),
	('JzjFxkk49WUJcRDOn-iJ3DubFifnXa5XLpgYPa8vWL4', '41ec7b6e-aa87-4b8a-b6cf-42f1f99fb81f', '2027-06-07 01:00:00+00'),
	('bNS6ItCPcWW9WpaGxCpPzPOoYLtZtQBvf_iOsIJppKE', '04ec486d-3871-4267-af2e-43e901669927', '2027-06-07 01:00:00+00'),
	('fJoXDaW1O9rSEZEyUOA6dcuOWvzUPip33BZ6y7uiwgk', 'ad397d71-131b-46d1-8019-5c8131262889', '2027-06-07 01:00:00+00'),
	('ahyKBh4WpxB9bMloTUL4HZL43iHeCCmMB8irzv5Vm50', 'c65d0356-8d88-4952-adc5-c820be94d0da', '2027-06-07 01:00:00+00'),
	('hou4CobpzI4TwI_JBnYZFQOeIO7NoSYVc3qJNTNV6ak', 'e9689e69-91f0-4d4a-9e65-49325501f25a', '2027-06-07 01:00:00+00'),
	('i5aj9BnuPFKAeYVqfY-jhpVdu8-jeeA2T2nXE9xA6UM', 'd92b3dc1-7c6a-4fb0-872e-3256bb4516e5', '2027-06-07 01:00:00+00'),
	('nDAbw4Wmdz_a3iraYvdWd_dpc5W0M5o_HB0JyJtebg4', '0d6af7c4-2498-4e4c-98bb-5fefe20d94bd', '2027-06-07 01:00:00+00'),
	('pRRwKEy0s-BzzgImsBHGkEk7nrgEh5oWnv-hVemvYmE', 'b0704662-2605-4eb0-b3c2-e83f55514a86', '2027-06-07 01:00:00+00'),
	('XIbRv329NNbeoaYsmz-NxmTXSPnlAfSiXPp8h_bH4iA', '8aa8ed30-0913-4e11-bc4f-095fc292aafc', '2027-06-07 01:00:00+00'),
	('ko8OidBfVlwzyH99k1dzTnizLJIa74AdR47nuXdYojY', 'f0fe083a-21a5-407d-85c0-21a94d0725bd', '2027-06-07 01:00:00+00'),
	('zQLzCQj5oUZapDQGgQHQlqBAsQP_1Ep1OOzKV1pnc2o', '7e2b212b-b402-466a-a481-ad63067951aa', '2027-06-07 01:00:00+00');
INSERT INTO public.sign_in_codes VALUES
	('f8dZ8y0o69gON94A125B6gX70ieICl_hnbYJJSz-EkI', NULL, 1, '2027-03-09 01:03:00+00'),
	('5OT3243oZGuGUCxc-cKB6vh_8uzZ6TP9l8trnopuzd4', NULL, 1, '2027-03-09 01:03:00+00'),
	('s4Op21BCvjUE-shhPsRTK16o6nHV1NhvY_I1BqcYAa0', NULL, 1, '2027-03-09 01:03:00+00'),
	('pjSg7iyvV1oZEU_cIpBNu3CjXGSbaI5X-tsp1fxEiII', NULL, 1, '2027-03-09 01:03:00+00'),
	('xQg6h68_qRJ8iHst3gaMV6fWDvJXQul0Fqs5udmDasI', NULL, 1, '2027-03-09 01:03:00+00'),
	('PMJlbiiJ8wMBjDzn1nhd_AHUvkHGCkRkvnQMb2Y1B2s', NULL, 1, '2027-03-09 01:03:00+00'),
	('Qp3nffTh0sHADMVxkYUs2ZoTfDvr0GHB_ssg0IrXT3c', NULL, 1, '2027-03-09 01:03:00+00'),
	('iDIjQ63uNwdK0in6OfMBMRxOmSlcASxZMhSeE6r6KFw', NULL, 1, '2027-03-09 01:03:00+00'),
	('U4a7_EBd4DLE7z5c6GTCE7iEQK7sF_uQ7qj_5eBjynM', NULL, 1, '2027-03-09 01:03:00+00'),
	('SfqwlGuDacFs0e2WYrttONlO_Yb4Yu6r_S0WQwP6NIc', NULL, 1, '2027-03-09 01:03:00+00'),
	('3QTKEDSAuOVMnnpj3euytsr13uZgozxDsy28KlWU4Ek', NULL, 1, '2027-03-09 01:03:00+00'),
	('cx3jV_J2vzmWKSfVNqDmqQRJJKglnkEKc6GGcJu8KMQ', NULL, 1, '2027-03-09 01:03:00+00'),
	('GdWErHYosE5UuKQdiI3bUSRqC5nUqdyexgVMmtpVW5I', NULL, 1, '2027-03-09 01:03:00+00'),
	('ESjol9gk8eD6i6Ta9h76lzYn2iWcHOTymCT27EqvFYk', NULL, 1, '2027-03-09 01:03:00+00'),
	('lp4shZagdKEcwLJavm0iDaEr5eKmDWxZChIIW1o619k', NULL, 1, '2027-03-09 01:03:00+00'),
	('e92oHPbjUqA13WX8i1ttRro8Hi6RSJpKp2u-beo-1lI', NULL, 1, '2027-03-09 01:03:00+00'),
	('s851hq1Lm5CKtlw6v2jll-4SazNFpcwuRfYRW5D2JxM', NULL, 1, '2027-03-09 01:03:00+00'),
	('8rnLDUMkKo7YG3-JiMgKdsoEgH5gl-5CmajXlHKsTek', NULL, 1, '2027-03-09 01:03:00+00'),
	('wLJOBsCFG8btS-oIrRvE5G4IHYfLovCuWzCyeFOchqs', NULL, 1, '2027-03-09 01:03:00+00'),
	('7WKQYxBhM5bi7Fz-TNfIDhIsYs4vrRkaj7T9UjxQBm0', NULL, 1, '2027-03-09 01:03:00+00'),
	('km2owXeEWAoqVMon_2HWI_onrXwuz45wmcU6vlsPhAI', NULL, 1, '2027-03-09 01:03:00+00'),
	('OMYHQEdIqNYUUui9P_AZuqP5z7CH5418H6rZxAmg4L4', NULL, 1, '2027-03-09 01:03:00+00'),
	('R7wq7lUx9WCh1mZuwvyMIaMOXnQDAO7ZLPYnIcie0z4', NULL, 1, '2027-03-09 01:03:00+00'),
	('SH38dNwjlG0r1Yu64o3C4LCmVMBRrG912wMzoz6ZBEQ', NULL, 1, '2027-03-09 01:03:00+00'),
	('utXFftDSvgURPWMoDWxwBRhV0GVhYXaUybTQ_mFyJ-M', NULL, 1, '2027-03-09 01:03:00+00'),
	('AHu4haljC0B7ihq49Unes7GmST6_BpdsTMtANFThXFA', NULL, 1, '2027-03-09 01:03:00+00'),
	('JiO6hUAqMP8L3PCw8kiOKMN4FkrvJgGO_7TRKHuxouM', NULL, 1, '2027-03-09 01:03:00+00'),
	('iB0j21tg1Hq83Z2OxFt3hoanlc9iwM5VhClb4Wh_i7Y', NULL, 1, '2027-03-09 01:03:00+00'),
	('WdFnntwQ0Utz_zVNtZ6deZ9EcpKhVMUbKPIrwpTbXO0', NULL, 1, '2027-03-09 01:03:00+00'),
	('GiJ-V7ZDiLeKLtlnSFgYRQg2F5kJAIV3SEygyFu1FI8', NULL, 1, '2027-03-09 01:03:00+00');
INSERT INTO public.users VALUES
	('e9689e69-91f0-4d4a-9e65-49325501f25a', '+821030000003', NULL, 'en', 2000, '2027-03-02 01:00:00+00', NULL),
	('d92b3dc1-7c6a-4fb0-872e-3256bb4516e5', '+821030000005', NULL, 'en', 2000, '2027-03-02 01:00:00+00', NULL),
	('0d6af7c4-2498-4e4c-98bb-5fefe20d94bd', '+821030000007', NULL, 'en', 2000, '2027-03-02 01:00:00+00', NULL),
	('b0704662-2605-4eb0-b3c2-e83f55514a86', '+821030000009', NULL, 'en', 5000, '2027-03-02 01:00:00+00', NULL),
	('eead02b8-fbbe-4183-98a9-f10c588703ac', '+821030000010', NULL, 'en', 0, '2027-03-02 01:00:00+00', NULL),
	('8aa8ed30-0913-4e11-bc4f-095fc292aafc', '+821030000012', NULL, 'en', 5000, '2027-03-02 01:00:00+00', NULL),
	('59a57703-d39c-4bb7-8ed4-2a9894ffc067', '+821030000013', NULL, 'en', 0, '2027-03-02 01:00:00+00', NULL),
	('f0fe083a-21a5-407d-85c0-21a94d0725bd', '+821030000015', NULL, 'en', 5000, '2027-03-02 01:00:00+00', NULL),
	('c65d0356-8d88-4952-adc5-c820be94d0da', '+821030000001', NULL, 'en', 5000, '2027-03-02 01:00:00+00', NULL),
	('7e2b212b-b402-466a-a481-ad63067951aa', '+821030000017', NULL, 'en', 2000, '2027-03-06 01:00:00+00', NULL),
	('78890c3b-cfaf-457c-852a-59937a5617da', '+821030000019', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('aa133429-b109-423e-b628-fedb7405ef17', '+821030000021', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('73b052ac-2ffe-4101-a99d-b210046993c2', '+821030000023', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('2ff6d86c-0bcd-4631-b808-9a18f3b8d623', '+821030000025', NULL, 'en', 2000, '2027-03-09 01:00:00+00', NULL),
	('c67e676b-c63c-477e-9f07-0bcf8397cd25', '+821030000027', NULL, 'en', 2000, '2027-03-09 01:00:00+00', NULL),
	('32beea56-2419-4e08-a037-9931c7456dd7', '+821030000029', NULL, 'en', 2000, '2027-03-09 01:00:00+00', NULL),
	('0a14aa0a-718f-4229-b6fc-be07547e5ec8', '+821030000031', NULL, 'en', 2000, '2027-03-09 01:00:00+00', NULL),
	('18cc61a1-dbdd-460c-ab89-9f3b88276afd', '+821030000033', NULL, 'en', 2000, '2027-03-09 01:00:00+00', NULL),
	('d52f6d8b-60c5-48a0-a9d0-e43ba0c1c1f4', '+821030000035', NULL, 'en', 2000, '2027-03-09 01:00:00+00', NULL),
	('a54dd78b-9998-493f-841e-3350abe6872a', '+821030000037', NULL, 'en', 2000, '2027-03-09 01:00:00+00', NULL),
	('a958f985-26a4-4edd-97d5-32a85fc6f2a1', '+821030000039', NULL, 'en', 2000, '2027-03-09 01:00:00+00', NULL),
	('74e97daf-4d8c-4126-ab86-2f770c844c63', '+821030000041', '통근자', 'en', 2050, '2027-03-09 01:00:00+00', NULL),
	('4282c2c7-5bd0-41e9-86ea-e26effc93157', '+821030000043', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('301c7647-298a-44b3-9685-2ceafe9b4890', '+821030000044', NULL, 'en', 0, '2027-03-09 01:00:00+00', NULL),
	('2ab14f58-8347-467a-803f-fcb51f08d9d8', '+821030000046', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('7fef106e-9d6e-4374-96bb-b5a3971b190f', '+821030000047', NULL, 'en', 0, '2027-03-09 01:00:00+00', NULL),
	('6a3f34de-9c1c-43c6-ba1e-054bbce959c7', '+821030000049', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('9ae34b55-defc-4d0a-8d2f-40ea24d90be4', '+821030000050', NULL, 'en', 0, '2027-03-09 01:00:00+00', NULL),
	('17392c7e-22e0-4af8-bd38-aa8c055555f6', '+821030000052', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('d51fe84f-30a1-4eb9-b271-ec8d05ff316b', '+821030000053', NULL, 'en', 0, '2027-03-09 01:00:00+00', NULL),
	('f0219bf7-4349-49d4-9f91-0c4259b07314', '+821030000055', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('5cb07b71-fd7e-46f4-9560-28b1892adcb1', '+821030000056', NULL, 'en', 0, '2027-03-09 01:00:00+00', NULL),
	('a9a432af-3a20-4c95-98f9-dcbc6e5dc7c7', '+821030000058', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('69b49828-0829-40e8-9183-af3862b5e7c8', '+821030000059', NULL, 'en', 0, '2027-03-09 01:00:00+00', NULL),
	('5da885f2-b254-49fd-9b9e-0438cd6878ad', '+821030000061', NULL, 'en', 2000, '2027-03-09 01:00:00+00', NULL),
	('2877dcac-626d-42a3-b30c-7031634ca0f2', '+821030000063', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('41ec7b6e-aa87-4b8a-b6cf-42f1f99fb81f', '+821030000065', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('04ec486d-3871-4267-af2e-43e901669927', '+821030000067', NULL, 'en', 5000, '2027-03-09 01:00:00+00', NULL),
	('ad397d71-131b-46d1-8019-5c8131262889', '+821030000069', NULL, 'en', 2000, '2027-03-09 01:00:00+00', NULL),
	('4ec84e55-254b-4959-9ea9-104ca72fda12', NULL, NULL, 'en', 0, '2027-03-09 01:00:00+00', '2027-03-09 01:00:00+00');
INSERT INTO public.vouchers VALUES
	('57607e33-e8b3-4266-8379-7d212da4af8a', '5282-7058-6417', false, '2027-06-07 14:59:59+00', '2027-06-07 14:59:59+00');
INSERT INTO public.wallet_items VALUES
	('74e97daf-4d8c-4126-ab86-2f770c844c63', '[{"kind":"COUPON","name":"커피","barcode":"A-1","format":"QR","expiry":"2030-01-31","sortIndex":0,"id":"477f6f89-c344-4af9-ae73-681d958d6b08","revision":"1ec3ef95-f447-487c-b809-509f3ac2f036"}]', '["1ec3ef95-f447-487c-b809-509f3ac2f036"]');
INSERT INTO sandbox.charges OVERRIDING SYSTEM VALUE VALUES
	('f5061408-bcf6-421b-b8bc-9452ad343c50', 2, 'CREDIT_CARD', 7000, 'PAID', NULL, NULL, NULL, 'NO_REFUND', '9r4vlFZaWIjvf50iexS0sl9pOraaoscljYCe717jKZk', 0, 'transitcard://payment-return', '2027-03-02 01:00:00+00', '2027-03-02 01:02:00+00'),
	('b3422bf1-364d-44cf-ac39-20f682775c5d', 3, 'CREDIT_CARD', 7000, 'PAID', NULL, NULL, NULL, 'PAID', '8FzGlommbJC814sQH8wW75CatFfMTKdlQ8TdvXx639c', 0, 'transitcard://payment-return', '2027-03-02 01:00:00+00', '2027-03-02 01:02:00+00'),
	('c55ffb33-457e-46fe-914d-2ba84815e422', 4, 'CREDIT_CARD', 7000, 'PAID', NULL, NULL, NULL, 'PAID', 'OIB4ttUcbRajsQCJqZd58aZlAZoq-gxk9102z19dW2s', 0, 'transitcard://payment-return', '2027-03-02 01:00:00+00', '2027-03-02 01:02:00+00'),
	('16df786b-9a93-4fb0-bfb2-e609c7482385', 5, 'CREDIT_CARD', 10000, 'REFUNDED', NULL, NULL, NULL, 'PAID', '3OM1tdy3F1CW7EmBFTrn0SlHXq3Cwq3-Nix-_LSUb-Q', 0, 'transitcard://payment-return', '2027-03-02 01:00:00+00', '2027-03-02 01:02:00+00'),
	('d4466da0-ff12-4bd6-ae66-200cea99c4ae', 1, 'CREDIT_CARD', 7000, 'REFUNDED', NULL, NULL, NULL, 'PAID', 'ap6Y9exJoySTEHVZ11oVlIhEiLNM7F8XhDmVKV7lvbs', 0, 'transitcard://payment-return', '2027-03-02 01:00:00+00', '2027-03-02 01:02:00+00'),
	('e48efb15-bdb1-4b03-b399-721162c41932', 9, 'CREDIT_CARD', 7000, 'PAID', NULL, NULL, NULL, 'PAID', '8Swc-odBfD1ddCtGtAn2GQheLnQ7MjePzSCaW86RRtQ', 0, 'transitcard://payment-return', '2027-03-06 01:00:00+00', '2027-03-06 01:02:00+00'),
	('2ad05c70-16d1-45b9-8631-ac114b8a5821', 10, 'CREDIT_CARD', 10000, 'PAID', NULL, NULL, NULL, 'PAID', '75i9A5CDiAi3pNbjJ7JzUh7UwR5T1_YsQdRbutiZfM4', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00'),
	('1908fc1b-d46e-4dae-be40-87c00e7a0c5a', 11, 'CREDIT_CARD', 7000, 'DECLINED', 'CREDIT_LIMIT', NULL, NULL, NULL, 'lahJns6zHzF_f33TPYGSr7ffbY6ohhywixDhegPKZPE', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00'),
	('a25e7b75-6cf0-4ccb-9d34-34837c633157', 12, 'CREDIT_CARD', 7000, 'PAID', NULL, NULL, NULL, 'SLOW', 'bKVrhZVBbj-Yk1oy2i_KiTKSD72gDVorN5qg2He3Eww', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00'),
	('00a226a1-a90e-4f9b-977e-f771702d51ec', 13, 'MOBILE_PAY', 7000, 'APPROVAL', NULL, NULL, NULL, NULL, 'H-g05sKSkUiWlMG41KmiaRH1HFq-zfgREwNxap35p8s', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:10:00+00'),
	('fc5774d2-b38b-4050-8e33-00cd9550f9e5', 14, 'ACCOUNT_TRANSFER', 7000, 'CODE', NULL, NULL, NULL, NULL, '4kKabLvQSgzlRIzwNpF3ttrvi2oeKCY01dcvvMxNYBw', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:03:00+00'),
	('ca00c316-8fb1-429a-a4f6-a558a012c6e9', 15, 'CREDIT_CARD', 7000, 'PAID', NULL, NULL, NULL, 'PAID', '1eDYY-bf29_L-RBlEqRaSzYcThzc2BC4_8flBXKcuCE', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00'),
	('6c365dda-6802-4558-ae97-b3f08de4fdce', 16, 'MOBILE_PAY', 7000, 'APPROVAL', NULL, NULL, NULL, NULL, '6Gbp0Mu_chk2VP3GFDlAYuo09dqMakehlOL3Grj7qYE', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:10:00+00'),
	('8176f642-e331-4a3f-afda-4ea096cbaae8', 17, 'CREDIT_CARD', 7000, 'PAID', NULL, NULL, NULL, 'PAID', 'y5bZxIcL1GpKnb8eaj818wgJGwyXvQPPMKlEOX8Wh3I', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00'),
	('154289b7-75a5-4313-9cb4-f9db7a881053', 18, 'CREDIT_CARD', 7000, 'PAID', NULL, NULL, NULL, 'PAID', 'zs7WQLOhPE5IazIefckNxoq7u2QiGcExJxs9-yuUv0A', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00'),
	('4809547f-cfd0-4c5d-9fd8-6ee56afecea7', 19, 'CREDIT_CARD', 7000, 'PAID', NULL, NULL, NULL, 'PAID', 'F1jqghZa_2ueXG6HzpBXM_S5o-GY29eWHCcAH7mmLPA', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00'),
	('c619fa82-59cc-42bb-b82c-3b8b2fe1b4c7', 20, 'CREDIT_CARD', 7000, 'PAID', NULL, NULL, NULL, 'PAID', 'xzyxCvxHmAYGVuH666oEjnCrhHcUU4UfRSuG2WldOKY', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00'),
	('136f0efa-0b7e-4013-956c-c92fe3519ee9', 21, 'MOBILE_PAY', 10000, 'APPROVAL', NULL, NULL, NULL, NULL, '3BNslMK9E-GU8ztFylSz845NlrViuhnFojorXqy5Jb4', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:10:00+00'),
	('529fe60b-8c84-4a28-a7a7-18f0c786740d', 22, 'CREDIT_CARD', 10000, 'PAID', NULL, NULL, NULL, 'PAID', 'Gs9c51kuKpEeuWIzOASVVoDP7zf9s5eFqhGDW-z8zrs', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00'),
	('ab0e8b9f-d2fc-40df-b382-77efe25dcb96', 23, 'CREDIT_CARD', 10000, 'PAID', NULL, NULL, NULL, 'PAID', 'gY-kEVTYFl9HXwZgSexhrD8aAKvUC2tXSxRSQetfzEM', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00'),
	('649d183f-b027-457a-917c-3f00c4c9b458', 24, 'CREDIT_CARD', 10000, 'PAID', NULL, NULL, NULL, 'PAID', 'fe7--MZpnJnZP5k-5lYPkO6foQaiuL7_VGRP4Wh2RKE', 0, 'transitcard://payment-return', '2027-03-09 01:00:00+00', '2027-03-09 01:02:00+00');
INSERT INTO sandbox.kysely_migration VALUES
	('001-books', '2027-01-07T03:10:39.068Z');
INSERT INTO sandbox.kysely_migration_lock VALUES
	('migration_lock', 0);
INSERT INTO sandbox.messages OVERRIDING SYSTEM VALUE VALUES
	(1, '5vPQfzpICHLihsIeaa7dG0ghfXjMvd1HdFO576uM3-8', '\x9568cdb0415df92b6360debddae9c73432b430bebdb78bd651c19b85eea19767803dfa44742505c506758df06a49c5caf23ef4c9dc6d84b06bb074b1f95dc995a78421073ffb370b9995c2f5085b643835198dad25e1aa2b2a2c13bc29c8b89f2a23fb0d065a0bb02d97c00e4b961dcfb3506be7a783bbce5f3eee61157c43e4050276f91b577fec0816cb'),
	(2, 'BpyrwSoY_VowUOkh0tWg-7MvGSu6VwSaqGrlLar7HDE', '\xdcc0a5e70b4a466b6b6666f1a1e9211a41b87f855d8d77a0aaa8c3b4f16ed01a7db28c9f28b8d927fac902e78c8bcf711c2f935d89d66df7514c978fae79882e1f5b1364b64e5a3fef22c597626e3c4522651e242d414d660ad20efb341e3075b16565c253f37dbd6042a48bce516587240b304a621ac60957532e4b8eaa8cc79d656197df0d3ff9329095'),
	(3, '1rT9xpyFQIGQdPaxamSn8F2mQ5dLZ_p4HE596I7mFyM', '\xb8c57b1c7b2cef036065b5a0c284c8baf3ba972fc8f4a38789faad155657374422db2e0e44847f98f05c3c925ab16ceee3dfec4243beb94e88424e66c7cc74eb071ee27572c1a8bfff5b513a2188ecbe11c357b49e06d1528ed3aaa982e5fba5b48d72866fec7e26b1036664b32c1d3dcb8f1fb1fbf4a01478375329aafd98bd9c940fb197b606fc76071c'),
	(4, 'zq7d6PyJ6MyEDGTCFpySf3sWdh2aN4a6NCpJHDAu_4I', '\xef7667269dce75be7237c2d4700be68fba46bd90f27442d2887229c0be76c54c5aec4f2e6e47181b6df444f5727472f396801a37d151c6ac15bcb6f1758786dd519c9bba013ffed68089d50cac33d69c358ea6c0c503ac904878809bfcd7b3a4525e925e8729e69c69349df3ba7ba8911d2ed4cf2fe2334a02ae17d19fe2f84dbf6d86c145d4f6a3f999e6'),
	(5, 'Ucxub6Ps7OAJaprzTLFqRnsGz6y4RwqxVQjxiaiS94o', '\x4eaadbe412a387d62dda464f79833870e2df10beb2b8ce2beffdb1985f2a55a533a5bfc323fb959250ebcaabd01aa5ea31e18165541fd78b78d4829d9a3f7756f87a900b906c91bee8a6cd0c764c78a8b6d67095227bfc949e7e00f865c54999abfd3b97eac3fad9f3f1007601010ce2f747416bb8b431c43b4e9410c8f36a78c55e81d9cddff0ee90065d'),
	(6, 'ZqjZzMJ5NME28GtyYoayO2ArwYsuZQpuX5owYyXj33w', '\x1d5377e39512d70f96b123c4454ebeb00f3a413a077e5cc5609df144006c06b2256a0c7cc7902af552929358026417e7a14155083d947c3298e9ac697018c393b09f8d3e56c9983edcb26135c911c31eb3be227d3ea42bfc57da3c12ff2b792a02cf65e8ac7d3250b0d98b500c8260da8bd7a167d0bc39db9f952621a7dc04f71b49273a010bee7e99b2f9'),
	(7, 'bABUcJtuxHwhmQibxUbDB_xZj_P2EGGOJ-gAptD57N0', '\x0a57464f24fa26ed211f3221d08fa65b653eeb96accedc083a01c494fdde09c0f184f7a5524c74437b39a5bb84a4bae331b61c5553eac3a7900f887fabc3e5b199c1059127390d5904f24d01d38ba8f8605a85763678253deacc5c8fe27ab90b49d33579d6d2c362c23e5280c22730fb5f6ddf8f568542df5f0afb240a977f245892fac5e8ba90c467336a'),
	(8, 'ZqjZzMJ5NME28GtyYoayO2ArwYsuZQpuX5owYyXj33w', '\x405b718c50d77912d9baceba74dbf3cb838585bbd1314ba44ada1a3cc2c7d7f6a0aa3ace57c917b144f5ccf19813b51b150ae927e6e31a0e0fe95e7ea7479536ef411b612d3a27c77732f404fd6d75f5e3a37e981f4ddb05f76587d752813f504831d14aa9358d1fed2cf8338c2f3f76706df0bc1aecd7c8574fb72f26135151033725c0e3d918eb56fbad44958ff8e80302b20760003b3a610478c592d9d10543a6bdb68422365d56469b0fbe6309e974d0551b4cdba4929612230bde3e369829d19f4464aab40bb814e2fb37995508253cca6ea4bfdf683e607e'),
	(9, 'BhL1gj73ciY5gArP3jrNW1CbQt8DeI-nLtbBhT9CyW0', '\x9efa6d06343d23a8d2b1c6862bcec5372abd5961c352b0c184e0f572f93a0696441b7b3e8b395756b7a9ef7a37f8a6077b23e77033d3930ec5c85ad85ed7a26fb9b02eecf00ed440c68b0db7d33555f54aede41c57bcd5f82766c3f2ff3dc42a1f7cae3929647d6c537b8445a1d381a349b14666d7282b0908af588fe7360c372918cf7170d7af3bc15996'),
	(10, 'dS0RXdN7ReVXow5XmEIEJDShFcwytchfOWW4lswQMNs', '\xb33557a04eb0cbe703cfb4d2d6b3a37fa2b422a1694b9675cd0e97d7625842e63ac6318ecef6f0c37a488dbc6f3598b1c3b25fe9a679fc52eb973f9047319d306ab43efbff89a020dfd7024ad4df99a37529380e26a8da6425689d5dd0487a02aa8e80ccac7d6342368086a7f56c1f30d6706adb23d9a7569fe65fef3ee819e9db657045351600a1748d94'),
	(11, 'BhL1gj73ciY5gArP3jrNW1CbQt8DeI-nLtbBhT9CyW0', '\xeae22ef04eacca9dd506529795b9b69ca0b0bbd5296fea30b040388a26a20fcf07604de5a87918f129effd5a0da8c82eda8688af6c75bbe614664c0f4d38dee029c074d4ed08e80565b1898c4d77afdeedd90ee1e8d62f852b8ad90293f7371394b24d7d72907eca9adc2089c7f9e2e4ec54ebe0e193cd22b578ce8019929fc8ddcf4a47456c96f878a6e16bc98a9a74bd888c5db438a84d955327d56fe21255ebfe13e76337e795cc7b7ca18c81487b83a714347e27723d14e62aca0eb0c672b5a2bf3838a8a408df57d66f1d23e75e47a4bb9bfee78a857e85ee'),
	(12, 'bABUcJtuxHwhmQibxUbDB_xZj_P2EGGOJ-gAptD57N0', '\x5e73044ebc3fb69f967c34615858780e3cfc3fb54460df7b6d5a137b119afae84a559ccd8a8e4a5823a933a2ab3b4728f357cd3376d4c691dce28d8a4f4f45008cedbc38145721065aad9f395a8175f4a5044cd7432a38f2b024f58996724017d51cfa13886295dc05d4cb3434bba7b4ca21cc7904661349229e12b09ea4fbcdb0187c5707d1a2e606defce7da1db7a4d110403b1814f0519b7c6b274f72b983c6dd01469b45510850f1f344aa243a02b5c681563999b9a6'),
	(13, 'BhL1gj73ciY5gArP3jrNW1CbQt8DeI-nLtbBhT9CyW0', '\xa0a69b924a9d342b65b00653b84a5a6c926492937fefaff75126ed97e1d1bdba5c75707f415014185060bc5bd4764de08cb8dcbf57517dca383ab3ceb32b86f4557e90045948b3374e383c7a44a872e5f59e6b41e2075a154d5db33a1bc1abc522761c2f7a9e92de771cffaf0156891f4a1af8c4027f04754a2771d7d60aacd95349f5bbfa16b9609d723f828c7ddd4ce5b13e860e487624a84334be311bceae2711c05007f721b88fdab2c6079c877c17c4767a4defd2af4cb7ecbbf1df50ad8c9dec9ea2fb4cd4b0983186aea59d92beb89cc58c265184d5ac478b1f8a2c021218c055846a682dc09833ae1f3ec9595252'),
	(14, 'bABUcJtuxHwhmQibxUbDB_xZj_P2EGGOJ-gAptD57N0', '\x404b5ebbe7b4d97e4383b126fdccc6233471d7ebde93196259d7670512ec0f3f7e64afbcdc493e53fe8ae310798e38926ed0864d60e0db86f320c7fb834c75b067e790339a114d8566fc8f6c98abf69f8708309ae430c578c3ef75deb47fe7aed8afccf1c883efc374f431eb8ecc2dba7c50ba8f2ac4729591c1aeb2b01bff890cb91f84e4dfb62cbc16c059166ac0a413c7254755d49fded5b28bbb12a5b38c'),
	(15, 'BhL1gj73ciY5gArP3jrNW1CbQt8DeI-nLtbBhT9CyW0', '\x35a10b0ecb70ff072215d283359aaa2979025cb48e2dc7d863a629c0415e47a3e061e2855e18e9f6d798edb4d13819e9f274d3d15f58c2673899376d71a55f16365465be61f7516dc3437d975c2f48445f15cd2153aa75c91eba3551a6e13e6a69a1cbf43294903aa732e44155ddaf254e490f0387841be2be36b40a478a91de08060b942504245ea7147488fb7720866a4e881610004735262aa674bf39bfde80cbd080c84d7b00a4fb413be223'),
	(16, '5vPQfzpICHLihsIeaa7dG0ghfXjMvd1HdFO576uM3-8', '\xbde0033d7102aa89590eca33eaf09e5e5923530265aa6da8ff0f5c9ec0eb260e7a65a4b964758b285fc02fea006ae5de45623494003ecc16d21332ceeba3c455fbc72d9f93d6d5dc35027a0b6ef4a93e9d99bd9e364e5ff2f9f1fcd3a9deae3a5a6c4138d815218c076097b3e100397b251e38ba8363dff7f85fd8d3d8aa6c6870f6397a55f373b7cb3ee645cb393df9db35881d059daee432fb25962140fd864f41c7ab99b96179e7cd2effd3f1'),
	(17, 'L7oFHRpZL28tdAFvEWUz9rldVbOTL-q8QLUhvqtIVew', '\x5364a3e2026b285454e7f3f46cb79c419513df40d35e970b639130fc4de4a2ff8fd0931589625975aec65d6cd456662eaf4ad137e6c8d63674bbde53c2730bda21e120249d3f0a8a83bc3d2a659bdc38079d9db75459cf824cbf0c674db84abf1509003d1339db8956b5c72c328bf5f69f91082cc6b6b9945a3e14bdedfd4780061adfd972c4d792ac6897'),
	(18, 'mcaG3p9OmRfieAYgU_QjGOdjMwwfm7x9QpDa1GmJQk4', '\x8f02699a22065aba2bd7ae5e899695da57d797ab8cc7c5480548f3d89a1f424d1649756a73a2e88a81bc68d8eddbfa957ae0b63bbdf8ebeac2e2c0e2ecd1bebedabce6a138bb7ec3b2a0ef786a6c3aed3bf67e9a306912ed1c602c6541ea7bb4d63f22ab93a6e99cda74c9e6e95a2c2f1e369466b4892a91a013361e0d347221e974dbe0b8a4bac4a4ed3c'),
	(19, 'W3XXyrm7zgaaapFu17v50bU-kmcO_a303MFsJO-mSUk', '\x155e26cac7a77e31729926ccddc32bfb8032e5511af15ba4ab7eb152d806c9892581ec3b397eed9bb201a1672764a4c15062095d70d276c5500fd0f684d7ea8fc0e2368e2f87eece7037a65006ca20abd79fba7e8b7708b3744ee4090599b5fd87126a5064656f3e587f2ad85be59674dea03f6ff0c89d5f4a241fdb7c0cbb4de52d8d36671527cfd3c93c'),
	(20, '147KKHAGrhjIT-sE3Q8pkEbD09CzaW2qq2DbvLvgMyk', '\xd6c9041bf0f451d21095932b98f22220ada571b61a449fa62ce99fbd503ef1e1983e4c021bff7760f5c0d0be657f2168587e89088d88adff070e2a76e21019d6a4a939c4435e3506b7e0bfb9a88ab61f88ee5aba9c4be37d781b84f6716f29115e81fc96facabf1def024526dc8ca0612bda99551f3c873037bed0aa6bfdeb6d78939e490aa64baaf828cc'),
	(21, '0GyLaRsXi7OP-pWpwmXpujXtDTn5Fb9Hs_Hrs4vD-Yk', '\x523d678a736cb86578a0207e92a7e4d75e52c1a952eb5fb85264d29e50832822e6ef0013225dcd0e845e340d3f470794dd637bfeaa8ea204e647984d9428eadb2330469d2058611342084bbb6ac07abb0eb125c48c53f098ea290f46aee86160dcfe2363be1ff41fdf4acb888b95465c53259c708fed34c8707324609fbfe0a5e195e2cd9da034d9380d10'),
	(22, 'hvKvBzloCSMcSRNPvmeAJIsjhO0IVkBLPVfWX2U-fmc', '\x901dd41b40c4f150bc5943775c6fd0e206386e0f5c2460bc58e05ae4933bba74500a2c7cdb5950fbf1156f771ad7dcfd0f81c7bbd5522dce6caf0fb3f5685e17e85d5228e674dafa2c1409e47f9c46db7cdda60d56946fb45670eddf97d6fb7661fbcf92de587bf8f03907da87ec4958ea6d859a229091435cce837b8a9dbd055b15f756be4a3d18d69e02'),
	(23, 'r1EH2TgPEWUVJ9Ip9nn0NMgJ__dQwfrHUSJMRS0auQI', '\x4e41281439113ac0ad605935527ed2cd50bd9de2e1f730987f3631d1e3e01953393a0c2210bea5bb27e2a38644a3b5ac7da8494553a76ae3d07a2dfbea87a291fffd8757a536c5b9391928181acb850c69007e132bc5c85be91344d051a9665873ea4b628da8c34c9a8e9c23efc737d2c5e19ef65f304904e994f5e425ff103389526b2c1d3e60c8caaeab'),
	(24, 'r1EH2TgPEWUVJ9Ip9nn0NMgJ__dQwfrHUSJMRS0auQI', '\x72ce8b3e84d0cc205d2e1c003a65f7e9bf292baf4e49b23e88231e7c25e833983bd69f7adb1845fac620c60363427af42052dc6b2bcde1c0040bae760b65d1773855419dbf6d79e6383eea3d32e9402e23f01925a6d90b5de2d1e41e8c70639abde882b5aaa0c6795e20f1ccf712adb6eb915fb46c6eebfe5302458c7a5d94540013'),
	(25, 'B3vGOIZ2_Cf1b45VT_BAT6CC79sawpDflCe7Xfu_9vc', '\xc3c9b42e0fc16cffaefebc8f76982504ccbbfdc08c2a17ab0778245e755bec42909c9d78dbb207a1710badc06e1078e7c4b0ac59bc48b6d5b5554e2ee07edad9f1c4bf4c24fb1abcdff8df2a573e313814018c7f73fa831e460c8556c76dd76e084dd63998e3fef6a746219fe9a09c104e4588c43662e56752dfd3fa962145c4dfa2923d38fbacd2d8a93f'),
	(26, 'GuNViNxu6ggcWpKwpErgIZWcEQMtMUqIBNtTv5QZZX0', '\xf7a0537c8ae20883aba9c3914a1ddbb7785f9677bbadef72dd3edb2ca6f354e6de7cd49ee8eecacbba9ec878bbce69e403f7f2433547e890b4f294bc00a4e48703427b5dee02924aaa882515440a201d93bd31d30adaaa9ed404fc0478ed56ac7bb480f6f1eecebd941e722b58066729b1eb7ccd2e179771ff5e3d83e133d9554717110dd0a40a4f8a9088'),
	(27, 'k9xCskw0LbsoD33AZ0oGnbVxaA_Q2FtnhfQI7nlaPEs', '\x684b2f84d4fd2e05baba8e19396dfcf5d73410c71caab319e7199d746e70ea610afa1eef31ac6bb8056e3c7d1853ebeb5d87eb91faa554409f26b9a8fec1587470c34c3bc29d8447c3ea422bd9939a297eea49e99aac6f4398f2ecca372fa8da6c08a1126cca849024d1856ec361d4b939b448907c12367de8a80002c53ea18e6ce03ac9d693945c6a0341'),
	(28, 'NLR0-Xo4vJY_BSJXP1yxtRQrc8rWP2wZjW8xpp0ARwg', '\x3e4fb687761d2bae2b728cbf4aea804b1cb0340365fc902f621731813051ac82c4835aa73c5304f18a774d95a37fd053d26df77dfa7c4fe3e06715a376ad6f28b0debf7ad6d48895167074d11de0efccc8b2647b30a8dd2c17f98d4fb0526d80911627ce0a00ca6c2d78746c72cc2ca5ae37775043b5469f35a2580bc29fa3d1a2a6307b1ba3262609ff89'),
	(29, 'HL7x4OkVSZ95VmHtHq1EI1lr3wagYA5d9HDKSTS0i-8', '\xb478b151b56adba96e5e871bbd1cd48d3f3504e9aa6a4d12e24a76ca252139f3348e6b5cc97a6e5beeaa01ab4d5095ccf732b281f976fcef55408a26dbcf1d4a44fbdd611da72ffb943571141580572f4087212df57f814d8c33ae15cf941e787451cbd2386ff91d15fdb3dd656a5fdcddfe7973ff5bd7e0dcc8d63766a3cf6ee5cbd9040fbc6e0341569e'),
	(30, 'Rzw3k2RJ1rQavH9vFT3avZWjWUgIlahP6blnMbKnIHc', '\x9bf073ee79edbe4a34da89834900f2b48fecd594dd24a46f4599cd38ab527e76445850301c3b8fb2db5f816ac2b82be5b66b227ac26dcd80a48ec2ada0dab8a04e1dcf3e2b197b96e8e110013c4b40b0f7b366a9b7a2089e6f57b29bc9fafafa6ea0f0f62b5fcfdb62ee2a91f1fd588c100242ea673074b204b336fa5fd22aaa9f60caf7e34db72dd4502a'),
	(31, 'vVDbeJmjEHKwqE1K_oY4eqg4f8-upeiDuZegXk6N4tE', '\xa604ac7efd2cab786b6c49d609fbe912ee1cc92e60ec6b2ee068c3c238ca7597d9f20a4029719251cd21436399e3d3af7c2192a4d359e18126182efdda50f4884f1d10d8102645a5ece6b70b7be1d2767ad1edd23ca93db7f333e11998e56c494523c4a9f9ea604e8f0fd45b700fb64f23a1381d1e765ad5bb9d86963fac4a4268fe7eef516888357549d3'),
	(32, '1cGnzk6KA-eBSgDEvXJqLkd80VyDeET30iztuMLyFzQ', '\x8ab5180528301283731151294477fa5b40b3b6d42955e6c553c3206feee179c03a555173b66d77196812f889b7f2cede81b7e9c0c8f82e78d697f3d9eb2e46e2fc3261d90da9384e2b06ba6bb3aea15df0d47877eb5cd1a7c8b1bd9d0799871b327c66a79a1392e299932431ef0a7dd1a82b361d20a15c41234df6951d549406d4f1186e592da75f347c3a'),
	(33, 'aT3JGYrKMwYmzX2CqOaaF0-BNkCmNCQNDc36rOPNIig', '\x80c0bf7184c5160d677fa1af9ea0b57cd28cb3cece747f4e4468cfe184d81dacd1fb495acafa5a7865e46d5c03d08db2c9bd54f77fd75f3f1f239fafad5e2f571a6cb3504ca2cb778403acf56e1c603d23344db6406a69cdcc3eb738acb1af76d1e83ad732f212da627e310449ca742e380d50dd6c85322663368acfcd65f33e262c8d5c587576d92ced3c'),
	(34, '1tvDampWAsxKZYosdkW4Lc1CKLPUD24Dg3xjCE7o37A', '\x318c162cc218edd3d567661e830d611ebb91dfe39a36a820bccd2c9ae09ee7cee8e2da8168f6d25252bd65314b3059af20d3d72b5e497c3d36b74a32c756bfbc7150f73d5ac951f61131396963557f4d814b4aab61d93f6363086c5cfe8cc3229a334db0ea0de9e6bc33442dd1a8e107f220bafff6d6bf0e38e5fce79ce6c5bc54fe839ec4b44e1dbd79b3'),
	(35, 'I8jR3k3pS5XNCzbnDGqLyNXl44FHFlyavp4TnqtndA8', '\xe40ab353c229dc6e64d8a5d45dc2a975c8d90603a2c26726ab531ed636b0af20db26ba31ae29123886661fc8fe8cc2f78f523e0aa416c20776b5a58410f58aebbab0f5a9f103eccb98c4a90f7cb15af5708eac0cc44febe4efea9440f1921c22d673dfe3bd9e8d757527d7bfd2dbcc52e37703e2b9d158225d9a8189522856826a7013f75c94b8bb8cd239'),
	(36, 'DSOSxc77O0CyzVnOEFIn4a3FtVcXrsb3lwIDZHrQpe0', '\x436ade283232e6e5d2d84b08f406d357912ab0fc2f730701f6750d80c6a9669a6a563055648441af264651f24b3dadcc24be74662aeaf1acf0a5cd874ae186949baf2cf608053da7981c73c6423b954f0bfc2f8f5e5722d670abc83bd7af426344d6d4d87fbf2a58a99530928b85290e9bfd1e5bc4f9b2484ddb1cd42afa171e78eef8971d7baa17df4b51'),
	(37, 'WSRdRwKU05tk6moaKY83crEuPXwOwG7X0yd0Wk40YKk', '\x71799e3b939b2ddda95f1d838e339789db77f9d8bfcf33935967a57ccf2ac82f91583affc36d289b6d5394ccc6611fd7288d8008de8a43fadf8dc639a42bbaec90c02063b4c6278ca202df85e2d7007df8f3177452ea34995daf17df9d0c92fc2dac47c98609ba1b05237c869a88b23444a4eb05e6a0b6788956e160afb7c75afb06939fa57ee9d4d7939b'),
	(38, 'dlWv_YhGddFnlIUlg7gjQlDVTcD7BbQ3o4TAXS3asbU', '\x06bbad5f9ad820bf560ea6d7097f71f9ec9e38198026ce09d571b8a90ba583aae4f61b0321753400c0587d1f4716b013ff11492905d14103ce0df5ec75688afac9dcd8396d6f123cbc470d4e0a60e4bb0a56119566f03d87d99daf60458f64e06b86cead16230427a6033545bf1072918d3e12b67a9bc193249fdce212a6169ced20401336a5264984cf7f'),
	(39, 'XSOaO2B_eHWjBS3p1TlJXCv2zoObqt4hoxXZRh2jjGI', '\x6cc19c9b809867e5ec9d8fc0444b2be01abd1849e42618d1863d21f8875de9bae5579b0176a9babdcc55a55e6f7d51f52181447edb8d3f01c8e77f8ffb325b3b9e9b802607185d4f4b94b91f58076d1d22066f4a4037270a24592bf90b07355c9184b22fbc883ff3597234e0b167758ae255a271a91ef85c9ce3b99889bee0d55895c75cf5888cae383e7c'),
	(40, '6muq5kPzEtSf7mmvdURw4n_gXg82vxc-jX3ZMD987Gs', '\xab9bc07554f520be4f3b7c70803fdfc2def56a8b72ee916a4c2eeddfa436bda22c39f156661c716b30efc5a33b328ff80d7babb79b17d34b2b0d249731d49078eff1d9f11ec8d27a96d5105a5e91748ba5c4ac53f8a618ddcd82df246c31f6c42816369cb7b42f97092791c45f7d2b475ea7bc4e1640ce3af1e9c1f8424344a82a90828081cc993979e262'),
	(41, 'GHITdQTE1C2Uh1Q8GwAjf6KS4NiPwogsuAowfuQXTmA', '\x2ebb904daeb2daf683bd69d6e69114d43c5111ec7ef94b79003bc229bd74c6df70014810fafc64858fce0cd8c795ac5675eb06ce703d846f50e5917e1a2b95c05ddfaf318b518c396431d7c50c131a185125f828d22d086ea47515e760ef0a54832e2143824ecad0a1f236e8aa31b4728b0e55389c6dcd545a80018e207d2d4c0e5bc1f64553a997146a5b'),
	(42, 'mVdJzJyJj8nB_9mj8PgFptqLcCS9pEaB1OEauBofuBM', '\x29d798b036fce59bf5569fc6f4d99536b81c6d4583c4744709c44007b77ddb99da88d0b317e5ffab881d7cba4ba72da72f4209e1508de6bb4741ab633a553fa79e5d797a0dce7da5847fe6825fed940007716420c7108f3f5322afc8541b1822fd9df410ddac5452a2f2e2612ee79460d99481e809f06dd1c12b89e73e07b6544cd840791293506823ef40'),
	(43, 'Z2CZTUuQ5ImoCi-ziqXgQYIGq5XiBIMlAQESkcRGxnY', '\xe93de3135ae155f31a3eb23bcd2e854ad7816457842a15b4d67580e3bba3c85d4171b4e3a9eb94f4207d9a9022d8fd9e668df3d67707fc6f5d4c56c37121909486df52c83922ae1567a406afb0b183a1cd956fbb2c29e97358fc2768fe6d21bd318eab49eb5afa69fd728d1a86f5263e54e408daf8f42247e7e07e609951b8be60f30fea945cd804c1541a'),
	(44, 'T94ZzzmpglxYB39HeGAAM1Xxdf1SKZr9vKorWRoOHIs', '\x3835c219bdc07ce9b22166894e009db45b3f7492e70be0af4161aac31ed8a097eb6c996277f041ff58fa57d320b78d5759a9c2309c55192d454a3a19474a709b18f8b02db881cd4ef82dbb879e8b7552c73960653969c07a9074150c466982865b5d23d177f745e12c110f94316277500b3f87bd3cd30dc1caa94b4be3769c45242c32664b970f7e79aea7'),
	(45, 'kiH3S2yuS2mF2b2dtkDVdHYfR18QFF8WWqYu-5DkX7k', '\xf665b9d131e144cdae69d333d31f0b03a9f4a75bbf347e6e2c4901b29113d7a19d6a25263f2c0e285be85e745d792e9b0e90585e9ac98ca64ad0140b95fa65da7a1f4252ca33e869a0dbef68734933ccb517adda15eabf38661ea06d9317a71f326b4c1df98e62f143ff059805853fc59938dffd83c0666ca25ad56f60311751e16f43f7534182c20524e2'),
	(46, 'C3UWpZ4D_AyjGatwxW2ECn0GuyN820L1RrI6_GE2nfU', '\xf6a1280dc141cfb36456c3d17c7fb5ba49f36519a0e57d2f73fd80c086883b31a7971e39c8f8160aeedd8dda3dcb55efc5f417e75d01de7b4e5a2f56093bfb91206e742c1bd61ac87c3347cf1918ae5472f63ba3e5b59a0c9d99eb90c458c4ffee0b65ee41d70e329889d227e2a7673fb77e29c9eb7568fb4997167664b94ccb5d6eb62a1ddadaeb57071c'),
	(47, 'oL-OVr_Mf0q1IDD5-yF_cbp_ygdVRQOKnEQXku_Rbns', '\x8012fe843889f105c816130d916dc123d6ea83e18e864e824f38fd134e383cdcf75962145e496cbeda2ca4d82ff41be2805cc0df2f434bf11f2f5529fd726a648373def41d0c2c2a92340773470f0163d2b5c917cadafb7c9dc27243172c4ec6daa5375eeaeb6f31215c2b56113416cf180a989128172478d178f3d3b0c7672f345aa97dabeca0dbbe3d60'),
	(48, 'IN_C4yZBVtjIfU_4pWGxlwR2o2LYBhq8-8rkFS5M4ME', '\x3d64f3eb91d33f2d35f8070c43d055517077772688edacd3ce0d81e8afa8f2d8a986313b06265851e0b243833ec9e72108166ad71b1a0da319c756d0e43783a8f0a8ef51cf6240b132d9ff36adfa13a5ca4c74f72296e69b3578f357adaffd6925130a71051e31d43e40ddc2d9cbfb8f915bddb62d750672d00d44d2af4b62023dfde1449d48051d674e16');
INSERT INTO sandbox.settings VALUES
	(true, 'F79F34B158DC03A8409F08B5E7687830ADD756D82A3C9D9DDEDD9F24FC40BC49', 604800000);
INSERT INTO sandbox.stock VALUES
	('6b38e5c5-c889-48a3-81d1-31ba693b718f', 'americano', '8134-2349-1323', 'RELEASED'),
	('57607e33-e8b3-4266-8379-7d212da4af8a', 'americano', '5282-7058-6417', 'HELD'),
	('c55e26c9-4f69-4c92-9a58-5d7657bb9b7e', 'americano', '5945-6842-1744', 'HELD'),
	('47e99cf6-65c6-4655-883c-7292a1c0c7bc', 'americano', '1697-2411-4697', 'HELD'),
	('41902d80-47f6-441f-bea4-7d3d59dc00a7', 'americano', '1529-2899-7102', 'HELD');
SELECT pg_catalog.setval('public.attempt_serials', 8, true);
SELECT pg_catalog.setval('public.orders_seq_seq', 6, true);
SELECT pg_catalog.setval('public.outbox_id_seq', 20, true);
SELECT pg_catalog.setval('public.recharges_seq_seq', 22, true);
SELECT pg_catalog.setval('public.requests_seq_seq', 8, true);
SELECT pg_catalog.setval('public.resolutions_id_seq', 1, true);
SELECT pg_catalog.setval('public.reward_entries_seq_seq', 51, true);
SELECT pg_catalog.setval('sandbox.charges_seq_seq', 24, true);
SELECT pg_catalog.setval('sandbox.messages_seq_seq', 48, true);
ALTER TABLE ONLY public.ad_tickets
    ADD CONSTRAINT ad_tickets_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.card_attempts
    ADD CONSTRAINT card_attempts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.outbox
    ADD CONSTRAINT outbox_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.quotas
    ADD CONSTRAINT quotas_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.recharges
    ADD CONSTRAINT recharges_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.request_blocks
    ADD CONSTRAINT request_blocks_pkey PRIMARY KEY (payer_id, requester_hash);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.resolutions
    ADD CONSTRAINT resolutions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.reward_entries
    ADD CONSTRAINT reward_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (phone_hash);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.vouchers
    ADD CONSTRAINT vouchers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.wallet_items
    ADD CONSTRAINT wallet_items_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY sandbox.charges
    ADD CONSTRAINT charges_pkey PRIMARY KEY (order_id);
ALTER TABLE ONLY sandbox.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY sandbox.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY sandbox.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (seq);
ALTER TABLE ONLY sandbox.settings
    ADD CONSTRAINT settings_pkey PRIMARY KEY (only_row);
ALTER TABLE ONLY sandbox.stock
    ADD CONSTRAINT stock_pkey PRIMARY KEY (order_id);
CREATE INDEX ad_tickets_expires_at_idx ON public.ad_tickets USING btree (expires_at);
CREATE UNIQUE INDEX card_attempts_card_hash_idx ON public.card_attempts USING btree (card_hash) WHERE (status = 'OPEN'::text);
CREATE INDEX idempotency_keys_expires_at_idx ON public.idempotency_keys USING btree (expires_at);
CREATE INDEX orders_created_at_idx ON public.orders USING btree (created_at) WHERE (status = ANY (ARRAY['DEBITING'::text, 'PAID'::text]));
CREATE INDEX orders_due_at_idx ON public.orders USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX orders_user_id_seq_idx ON public.orders USING btree (user_id, seq);
CREATE INDEX outbox_due_at_idx ON public.outbox USING btree (due_at);
CREATE INDEX outbox_expires_at_idx ON public.outbox USING btree (expires_at);
CREATE INDEX payments_due_at_idx ON public.payments USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX payments_payer_id_idx ON public.payments USING btree (payer_id) WHERE (due_at IS NOT NULL);
CREATE UNIQUE INDEX payments_recharge_id_idx ON public.payments USING btree (recharge_id) WHERE (status <> 'FAILED'::text);
CREATE INDEX payments_recharge_id_idx1 ON public.payments USING btree (recharge_id);
CREATE INDEX quotas_expires_at_idx ON public.quotas USING btree (expires_at);
CREATE INDEX recharges_created_at_idx ON public.recharges USING btree (created_at) WHERE (payment_id IS NULL);
CREATE INDEX recharges_payer_id_seq_idx ON public.recharges USING btree (payer_id, seq) WHERE (payer_id <> user_id);
CREATE INDEX recharges_refund_at_idx ON public.recharges USING btree (refund_at) WHERE ((status = 'PAID'::text) AND (refund_reason IS NULL));
CREATE INDEX recharges_refund_at_idx1 ON public.recharges USING btree (refund_at) WHERE (status = 'LOADING'::text);
CREATE INDEX recharges_request_id_idx ON public.recharges USING btree (request_id) WHERE (request_id IS NOT NULL);
CREATE INDEX recharges_user_id_idx ON public.recharges USING btree (user_id) WHERE (status = ANY (ARRAY['CREATED'::text, 'PAID'::text, 'LOADING'::text]));
CREATE INDEX recharges_user_id_seq_idx ON public.recharges USING btree (user_id, seq);
CREATE INDEX refunds_created_at_idx ON public.refunds USING btree (created_at) WHERE (status = 'STUCK'::text);
CREATE INDEX refunds_due_at_idx ON public.refunds USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX requests_expires_at_idx ON public.requests USING btree (expires_at) WHERE (status = 'SENT'::text);
CREATE INDEX requests_payer_phone_seq_idx ON public.requests USING btree (payer_phone, seq);
CREATE UNIQUE INDEX requests_requester_id_card_number_idx ON public.requests USING btree (requester_id, card_number) WHERE (status = ANY (ARRAY['SENT'::text, 'PAID'::text]));
CREATE INDEX requests_requester_id_seq_idx ON public.requests USING btree (requester_id, seq);
CREATE UNIQUE INDEX reward_entries_source_id_reason_idx ON public.reward_entries USING btree (source_id, reason) WHERE (source_id IS NOT NULL);
CREATE INDEX reward_entries_user_id_seq_idx ON public.reward_entries USING btree (user_id, seq);
CREATE INDEX sessions_expires_at_idx ON public.sessions USING btree (expires_at);
CREATE INDEX sessions_user_id_idx ON public.sessions USING btree (user_id);
CREATE INDEX sign_in_codes_expires_at_idx ON public.sign_in_codes USING btree (expires_at);
CREATE INDEX vouchers_due_at_idx ON public.vouchers USING btree (due_at) WHERE (due_at IS NOT NULL);
CREATE INDEX charges_account_idx ON sandbox.charges USING btree (account) WHERE (account IS NOT NULL);
CREATE INDEX messages_phone_hash_seq_idx ON sandbox.messages USING btree (phone_hash, seq);
ALTER TABLE ONLY public.ad_tickets
    ADD CONSTRAINT ad_tickets_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.orders
    ADD CONSTRAINT orders_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_payer_id_fkey FOREIGN KEY (payer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_recharge_id_fkey FOREIGN KEY (recharge_id) REFERENCES public.recharges(id);
ALTER TABLE ONLY public.recharges
    ADD CONSTRAINT recharges_payer_id_fkey FOREIGN KEY (payer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.recharges
    ADD CONSTRAINT recharges_request_id_fkey FOREIGN KEY (request_id) REFERENCES public.requests(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.recharges
    ADD CONSTRAINT recharges_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.refunds
    ADD CONSTRAINT refunds_id_fkey FOREIGN KEY (id) REFERENCES public.recharges(id);
ALTER TABLE ONLY public.request_blocks
    ADD CONSTRAINT request_blocks_payer_id_fkey FOREIGN KEY (payer_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.requests
    ADD CONSTRAINT requests_requester_id_fkey FOREIGN KEY (requester_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.reward_entries
    ADD CONSTRAINT reward_entries_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
ALTER TABLE ONLY public.vouchers
    ADD CONSTRAINT vouchers_id_fkey FOREIGN KEY (id) REFERENCES public.orders(id);
ALTER TABLE ONLY public.wallet_items
    ADD CONSTRAINT wallet_items_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id);
