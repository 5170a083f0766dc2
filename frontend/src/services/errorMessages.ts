import { hasErrorCode, RequestError } from '../api/requestError';
import { translate } from '../locales/i18n';
import { isHomeServer } from '../store/serverStore';

function describeWait(seconds: number): string {
  return seconds <= 90
    ? translate('failure.waitSeconds', { seconds })
    : translate('failure.waitMinutes', { minutes: Math.ceil(seconds / 60) });
}

export function errorMessageOf(error: unknown): string {
  if (!(error instanceof RequestError)) return translate('failure.server_fault');
  if (hasErrorCode(error, 'offline', 'timeout') && isHomeServer())
    return translate('failure.awayFromHome');
  const { limit, max } = error.fields ?? {};
  const general = translate(`failure.${error.code}`);
  if (error.waitSeconds) return describeWait(error.waitSeconds);
  if (error.code !== 'limit_reached') return general;
  return translate(`limits.${limit}`, { max: Number(max), defaultValue: general });
}
