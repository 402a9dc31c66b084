// Node's module hooks: imports whose specifier ends as a key of the registered data get that key's module instead.
let replacements

export function initialize (urlByEnding) {
  replacements = Object.entries(urlByEnding)
}

export function resolve (specifier, context, next) {
  const [, url] = replacements.find(([ending]) => specifier === ending || specifier.endsWith(`/${ending}`)) ?? []
  return next(url ?? specifier, context)
}
