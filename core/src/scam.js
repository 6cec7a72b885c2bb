const anyOf = (...sources) => new RegExp(`\\b(?:${sources.join("|")})\\b`);
/** Up to `count` words of the same sentence. */
const gap = (count) => `(?: [\\w$]+){0,${count}} `;

// Cut out before looking, since each holds a word that would otherwise count.
const HARMLESS = new RegExp(
  anyOf(
    "(?:zip|post|postal|area|country|gate|door|entry|building|qr|bar|chip|microchip|tag) codes?",
    "code (?:on|of|for|from|to) (?:the|his|her|its|my|your) (?:chip|microchip|tag|collar|gate|door|building)",
    "codigo (?:postal|qr|(?:d[aeo]|n[ao]) (?:area|barras|chip|microchip|coleira|plaquinha|portao|porta|predio))",
    "(?:some|more|any|few|the|these|those|cute|nice) pix|pix of",
    `(?:no|without|sem|nao (?:ha|tem|cobro|cobramos|quero))(?: (?:a|any|nenhuma?|adoption|rehoming|transport|vet))* (?:fees?|deposit|taxas?|pix|deposito|dinheiro)`,
    `(?:no need to|dont (?:need|have) to|nao precisa)${gap(3)}(?:pay|money|pagar|pix|dinheiro)`,
    `(?:never|nunca)${gap(4)}(?:code|codigo|money|dinheiro|pix)`,
  ).source,
  "g",
);

const ASKS_FOR_CODE = anyOf(
  "(?:verification|confirmation|security|authentication|sms|login|sign in|one time|digits?|whatsapp|google) (?:code|pin|password)",
  "google voice|otp",
  `(?:send|sent|sending|give|tell|read|text|texted|share|forward|confirm|whats|what is|need|get|got|receive|received)${gap(4)}code`,
  `code${gap(4)}(?:sent|texted|received|got|phone|sms|text)`,
  "codigo de (?:verificacao|confirmacao|seguranca|autenticacao|validacao|ativacao|acesso)",
  `(?:(?:mand|envi|pass|inform|confirm|fal|receb|cheg)\\w*|di(?:z|ga|zer)|qual|preciso)${gap(4)}codigo`,
  `codigo${gap(5)}(?:sms|digitos|numeros|celular|telemovel|whatsapp|zap|chegou|chegar|recebeu|enviei|mandei)`,
  `(?:6|six|seis) (?:digits|digitos|numeros)${gap(4)}(?:sms|sent|texted|received|chegaram|recebeu)`,
);

const ASKS_FOR_MONEY = anyOf(
  "pix|mb ?way|zelle|venmo|cash ?app|paypal|western union|moneygram|bitcoin|iban|boleto|gift ?cards?",
  "deposit|(?:bank|wire) transfer|transferencia|caucao|deposit[ae]r?",
  `(?:(?:fa[czr]|mand|envi|pag|precis)\\w*)${gap(2)}(?:deposito|frete)`,
  "deposito (?:de (?:r\\$ ?)?\\d+|bancario|antecipado|adiantado)",
  "(?:transport|transportation|shipping|delivery|courier|vet|veterinary|boarding|holding|release|reservation|insurance|crate) (?:fees?|bills?|costs?)",
  "(?:taxa|custos?|despesas?|conta|valor) (?:d[aeo]|com o) (?:transporte|entrega|envio|frete|veterinari[oa]|reserva|resgate|liberacao)",
  `(?:send|wire|transfer|need|pay)${gap(3)}(?:money|cash|\\$ ?\\d+|\\d+ ?(?:dollars|bucks|euros))`,
  `(?:mand|envi|transf[ei]r|precis|pag)\\w*${gap(3)}(?:dinheiro|grana|r?\\$ ?\\d+|\\d+ ?(?:reais|euros))`,
  `(?:pay|payment|money|reward)${gap(5)}(?:first|up ?front|in advance|before)`,
  `(?:pag(?:a|ar|ue|amento)|dinheiro|recompensa)${gap(5)}(?:antes|primeiro|adiantad[oa]|antecipad[oa])`,
  `(?:pay|cover|pag(?:a|ar|ue))${gap(3)}(?:transport|shipping|delivery|vet|transporte|veterinari[oa]|gasolina|uber)`,
);

const plain = (text) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200d'’]/g, "")
    .replace(/[€£]/g, "$$")
    .replace(/[.!?\n]+/g, ".")
    .replace(/[^\w$.]+/g, " ");

/**
 * What a message asks for that lost-pet scams do, in Portuguese or English: "code" for a
 * verification code, "money" for a payment in advance, or null.
 */
export function scamSign(text) {
  const words = plain(text).replace(HARMLESS, ".");
  if (ASKS_FOR_CODE.test(words)) return "code";
  return ASKS_FOR_MONEY.test(words) ? "money" : null;
}
