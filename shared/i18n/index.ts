export { getCountryName, searchCountries, type Country } from './countries';
export { useFormatters } from './formatters';
export { i18n } from './i18n';
export { getInitials } from './initials';
export { useProblemMessages } from './problem-messages';
export { useFormatAppName } from './use-format-app-name';
