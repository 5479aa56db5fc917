import type { StatementDetail } from '@merchant-payments/core/api';
import type { Config } from '@/lib/config';

const IN_SANDBOX = { name: 'Công ty Cổ phần Cổng thanh toán Mẫu', taxCode: '0100000001' };

/** The provider as a party to a statement. */
export function providerOf({
  PROVIDER_NAME,
  PROVIDER_TAX_CODE,
  SANDBOX,
}: Config): StatementDetail['provider'] {
  if (PROVIDER_NAME && PROVIDER_TAX_CODE) return { name: PROVIDER_NAME, taxCode: PROVIDER_TAX_CODE };
  return SANDBOX ? IN_SANDBOX : null;
}
