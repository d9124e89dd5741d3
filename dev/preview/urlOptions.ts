/** The query parameters that configure a device. The first value is the default. */
export const URL_OPTIONS = {
  platform: ['ios', 'android'],
  language: ['en-US', 'en-GB', 'fr-FR', 'fr-CA', 'es-ES'],
  device: ['1', '2'],
} as const

type UrlOptionName = keyof typeof URL_OPTIONS
type UrlOptionValue<Name extends UrlOptionName> =
  (typeof URL_OPTIONS)[Name][number]

export function getUrlOption<Name extends UrlOptionName>(
  name: Name
): UrlOptionValue<Name> {
  const values: readonly UrlOptionValue<Name>[] = URL_OPTIONS[name]
  const requestedValue = new URLSearchParams(location.search).get(name)
  return (
    values.find((value) => value === requestedValue) ?? URL_OPTIONS[name][0]
  )
}

/** Returns the page's URL with `parameters` added or replaced. */
export function createPageUrl(parameters: Record<string, string>): string {
  const url = new URL(location.href)
  for (const [name, value] of Object.entries(parameters))
    url.searchParams.set(name, value)
  return url.href
}
