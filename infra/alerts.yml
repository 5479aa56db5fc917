# Prometheus alerting rules. Scrape /api/provider/metrics on each server, with PROVIDER_KEY as the bearer token,
# in a job named merchant-payments. docs/running.md says what to do about each.
groups:
  - name: merchant-payments
    rules:
      - alert: ServerDown
        expr: up{job="merchant-payments"} == 0
        for: 2m
      - alert: DatabaseDown
        expr: merchant_payments_database_up == 0
        for: 1m
      - alert: RefundUnanswered
        expr: max(merchant_payments_refund_oldest_unanswered_seconds) > 900
      - alert: ReversalUnanswered
        expr: max(merchant_payments_reversal_oldest_unanswered_seconds) > 3600
      - alert: DayNotClosed
        expr: max(merchant_payments_days_not_closed) > 0
        for: 30m
      - alert: PayoutOverdue
        expr: max(merchant_payments_payouts_overdue) > 0
      - alert: StatementDisputed
        expr: max(merchant_payments_statements_disputed) > 0
      - alert: TetNotConfirmed
        expr: max(merchant_payments_tet_unconfirmed) > 0
      # In working days: a day's file may come on the next one.
      - alert: BankFileMissing
        expr: max(merchant_payments_bank_file_oldest_missing_days) > 1
      - alert: MailFailing
        expr: max(merchant_payments_mail_failing) > 0
        for: 10m
      - alert: JobFailing
        expr: sum by (job_name) (increase(merchant_payments_job_errors_total[5m])) > 0
        for: 10m
      - alert: RequestsFailing
        expr: sum(rate(merchant_payments_request_seconds_count{status=~"5.."}[5m])) > 0.1
        for: 5m
