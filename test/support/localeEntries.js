/** Returns the strings of a nested locale object by their dotted keys. */
export function flattenEntries(resource, prefix = '') {
  return Object.assign(
    {},
    ...Object.entries(resource).map(([name, value]) =>
      typeof value === 'string' ? { [prefix + name]: value } : flattenEntries(value, `${prefix}${name}.`),
    ),
  );
}

/** Returns the distinct placeholders of template, sorted. */
export function getPlaceholders(template) {
  return [...new Set(template.match(/{{\w+}}/g))].sort();
}
