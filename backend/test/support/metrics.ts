/** The product's own metrics, by name without its prefix and with any labels. */
export async function metricsOf(sandbox): Promise<Record<string, number>> {
  const text = await sandbox.provider.get('/provider/metrics');
  return Object.fromEntries(
    [...text.matchAll(/^merchant_payments_(\S+) (\S+)$/gm)].map(([, name, value]) => [name, Number(value)]),
  );
}
