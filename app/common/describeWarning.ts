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
  const translate = (key: MessageKey, placeholders?: Placeholders) =>
    t(`warnings.${key}`, {row: warning.rowLabel ?? '', ...placeholders});

  switch (warning.kind) {
    case 'unparsed':
      return translate(`unparsed.${warning.error}`);
    case 'doubt':
      return translate(`doubt.${warning.subject}`);
    case 'outlier':
    case 'mismatch':
      return translate(hasRow ? warning.kind : 'largeClaim', {
        distance: formatDistance(warning.distanceM),
      });
    case 'crossing':
    case 'duplicate':
      return translate(warning.kind, {otherRow: warning.otherRowLabel});
    case 'area':
      return translate('area', {
        area: formatArea(warning.areaM2),
        statedArea: formatArea(warning.statedAreaM2),
      });
    case 'count':
      return translate('count', {
        statedCount: String(warning.statedCount),
        rowCount: String(warning.rowCount),
      });
    case 'gap':
      return translate('gap', {missingRow: warning.missingLabel});
    case 'datum':
      return translate(warning.isAmbiguous ? 'ambiguousDatum' : 'datum', {
        datum: warning.datumName,
      });
    case 'region':
      return translate('region', {country: formatCountry(warning.countryCode)});
    case 'hemisphere':
      return translate(
        `${hasRow ? 'rowHemisphere' : 'hemisphere'}.${warning.axis}`,
      );
    default:
      return translate(warning.kind);
  }
}
