/** The city's centre, where tests and benchmarks put what needs no particular place. */
export const SAO_PAULO = { lat: -23.5505, lng: -46.6333 };
