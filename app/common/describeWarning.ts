import type {Warning} from '../../src/coordinates';
import type {warnings} from '../i18n/en/warnings';

type Messages = typeof warnings;
type MessageKey = {
  [Key in keyof Messages]: Messages[Key] extends string
    ? Key
    : `${Key}.${keyof Messages[Key] & string}`;
}[keyof Messages];
type Placeholders = Record<string, string>;

export interface WarningFormatters {
  t(key: `warnings.${MessageKey}`, placeholders: Placeholders): string;
  formatArea(areaM2: number): string;
  formatDistance(distanceM: number): string;
  formatCountry(countryCode: string): string;
}

/** Returns the translated message for `warning`. */
export function describeWarning(
  warning: Warning,
  {t, formatArea, formatDistance, formatCountry}: WarningFormatters,
): string {
  const hasRow = warning.rowLabel !== undefined;
  const translateMessage = (key: MessageKey, placeholders?: Placeholders) =>
    t(`warnings.${key}`, {row: warning.rowLabel ?? '', ...placeholders});

  switch (warning.kind) {
    case 'unparsed':
      return translateMessage(`unparsed.${warning.error}`);
    case 'doubt':
      return translateMessage(`doubt.${warning.subject}`);
    case 'outlier':
    case 'mismatch':
      return translateMessage(hasRow ? warning.kind : 'largeClaim', {
        distance: formatDistance(warning.distanceM),
      });
    case 'crossing':
    case 'duplicate':
      return translateMessage(warning.kind, {otherRow: warning.otherRowLabel});
    case 'area':
      return translateMessage('area', {
        area: formatArea(warning.areaM2),
        statedArea: formatArea(warning.statedAreaM2),
      });
    case 'count':
      return translateMessage('count', {
        statedCount: String(warning.statedCount),
        rowCount: String(warning.rowCount),
      });
    case 'gap':
      return translateMessage('gap', {missingRow: warning.missingLabel});
    case 'datum':
      return translateMessage(
        warning.isAmbiguous ? 'ambiguousDatum' : 'datum',
        {
          datum: warning.datumName,
        },
      );
    case 'region':
      return translateMessage('region', {
        country: formatCountry(warning.countryCode),
      });
    case 'hemisphere':
      return translateMessage(
        `${hasRow ? 'rowHemisphere' : 'hemisphere'}.${warning.axis}`,
      );
    default:
      return translateMessage(warning.kind);
  }
}
