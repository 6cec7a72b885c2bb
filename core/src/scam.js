const anyOf = (...sources) => new RegExp(`\\b(?:${sources.join("|")})\\b`, "g");
/** Up to `count` words of the same sentence. */
const gap = (count) => `(?: \\w+){0,${count}} `;

// The rules below know each of these by its key alone.
const SPELLINGS = Object.entries({
  you: "u|ya",
  your: "ur",
  before: "b4",
  unless: "if you (?:dont|do not)",
  voce: "vc|ce",
  que: "q",
  nao: "n(?= (?:precisa|quero|cobro))|naum",
  codigo: "cod|codigos|codiguinho",
  pagamento: "pgto|pagto",
  pix: "pix(?:z?inho|zao)|piks|p1x",
  taxa: "taxinha",
  quando: "qnd|qdo|qndo",
  numeros: "numer(?:oz)?inhos",
  money:
    "dinheiro|grana|funds|cash(?! ?app)|\\d+ ?(?:mil|reais|real|contos?|pilas?|euros?|eur|dollars?|usd|bucks|quid)",
}).map(([word, variants]) => [anyOf(variants), word]);

const PAY_APP =
  "pix|mb ?way|zelle|venmo|cash ?app|paypal|picpay|revolut|apple pay|e ?transfer|western union|moneygram|bitcoin|btc|iban";
const PAYMENT = `(?:${PAY_APP}|money|deposit|deposito|transferencia|fees?|taxas?|reward|recompensa)`;
// A bare number, unless it counts something else.
const SUM =
  "(?:money|\\d{2,4}\\b(?! (?:min|h|seg|sec|dia|day|foto|photo|pic|km|m\\b|metro|mile|kg|lb|pound|more|mais)))";
const FILLERS =
  "(?: (?:a|an|the|any|some|for|you|your|him|her|o|um|uma|te|lhe|de|do|no|seu|nenhuma?|adoption|rehoming|transport|vet))*";
const I_WILL =
  "(?:i|ill|id|we|let me)(?: (?:can|will|could|already|want to|like to|wanna))?";
const EU_VOU = "(?:posso|vou|quero|queria)(?: te| lhe)?";
const RIDE =
  "(?:transport|shipping|delivery|envio|entrega|gas|fuel|uber|lyft|taxi|ride|transporte|gasolina|combustivel|passagem|corrida|motoboy)";

// Cut out before looking, since each holds a word that would otherwise count.
const HARMLESS = anyOf(
  // Other codes, and pictures.
  "(?:zip|post|postal|area|country|gate|door|entry|building|qr|bar|chip|microchip|tag) codes?",
  "code (?:on|of|for|from|to) (?:the|his|her|its|my|your) (?:chip|microchip|tag|collar|gate|door|building)",
  "codigo (?:postal|qr|(?:d[aeo]|n[ao]) (?:area|barras|chip|microchip|coleira|plaquinha|portao|porta|portaria|predio|interfone))",
  "(?:some|more|any|few|the|these|those|cute|nice|send|sent|send me|your) pix|pix of",
  "pay (?:attention|no mind|a visit)|deus (?:te|lhe) pague|golpe do pix",
  // Nothing to pay. In Portuguese, "no pix" means "by Pix".
  `(?:no|without)${FILLERS} (?:fees?|deposit)`,
  `(?:sem|nao (?:ha|tem|cobr\\w+|quero|aceito|precisa)|dont (?:want|need))${FILLERS} ${PAYMENT}`,
  `(?:no need to|dont (?:need|have) to|nao precisa)${gap(3)}(?:pay|money|pagar|pix)`,
  `(?:waived?|is there|are there|tem alguma|do you need)${FILLERS} ${PAYMENT}`,
  // The sender offers to pay.
  `${I_WILL} (?:pay|paid|cover|${PAY_APP})${FILLERS}`,
  `${I_WILL} (?:pay|send|give)${FILLERS} ${PAYMENT}`,
  `(?:${EU_VOU} (?:fazer|mandar|enviar|dar|pagar)|faco|fiz|mando|mandei|dou|pago|paguei)${FILLERS} ${PAYMENT}`,
  `(?:${EU_VOU} pagar|pago|paguei)(?: o frete)?`,
  `(?:your|seu|teu|sua chave) (?:${PAY_APP})`,
  // Advice against scams.
  `(?:never|nunca|(?:dont|do not)(?= (?:send|pay|give|share))|nao(?= (?:mande|envie|pague|passe|faca)))${gap(4)}(?:code|codigo|money|pix)`,
  `(?:people|scammers?|gente|pessoas|golpistas?)${gap(2)}(?:ask|ped)\\w*${gap(2)}(?:code|codigo|${PAYMENT})`,
);

const DIGITS = "(?:digits?|numbers?|pin|digitos|numeros?|senha)";
const ASKS_FOR_CODE = anyOf(
  "(?:verification|confirmation|security|authentication|sms|login|sign in|one time|digits?|whatsapp|google) (?:code|pin|password)",
  "verification numbers?|google voice|otp",
  `(?:send|sent|sending|give|tell|read|text|texted|share|forward|screenshot|confirm|whats|what is|need|get|got|receive|received)${gap(4)}code`,
  `code${gap(4)}(?:sent|texted|received|got|phone|sms|text)`,
  "codigo de (?:verificacao|confirmacao|seguranca|autenticacao|validacao|ativacao|acesso)",
  `(?:(?:mand|envi|pass|inform|confirm|fal|receb|cheg)\\w*|di(?:z|ga|zer)|qual|preciso)${gap(4)}codigo`,
  `codigo${gap(5)}(?:sms|digitos|numeros|celular|telemovel|whatsapp|zap|chegou|chegar|recebeu|enviei|mandei)`,
  // The code without its name.
  "(?:6|six|seis) (?:digits?|digitos|numeros|numbers)",
  `${DIGITS}(?: que| that)?(?: voce| you)?(?: just| vai| vao)? (?:got|get|received|came|i(?: just)? (?:sent|texted)|cheg\\w+|receb\\w+|aparec\\w+)`,
  `(?:cheg|receb)\\w+${gap(2)}sms[\\w .]{0,40} ${DIGITS}`,
);

const ASKING =
  "(?:send|wire|transfer|needs?|wants?|front|lend|(?:mand|envi|transf[ei]r|precis|adiant|emprest|cobr|ped|quer)\\w*)";
const ASKS_FOR_MONEY = anyOf(
  // Any talk of paying that is left, since the sender's own paying has been cut out.
  "pay|payments?|fees?|deposit|(?:bank|wire) transfer|(?:vet|transport|shipping) (?:bills?|costs?)",
  "pag(?:a|ar|as|ue|amento)|taxas?|transferencia|caucao|deposit[ae]r?|boleto|frete|recarga",
  `${PAY_APP}|(?:gift|steam|itunes|play|prepaid) ?cards?|minha chave e (?:o |meu |o meu )?(?:cpf|email|\\d+)|vale presente`,
  "card (?:number|details)|(?:numero|dados) do (?:seu )?cartao(?! de vacina)",
  `(?:fa[czr]|mand|envi|precis)\\w*${gap(2)}(?:deposito|comprovante(?! de (?:residencia|endereco|vacina)))`,
  "deposito (?:bancario|antecipado|adiantado)",
  `(?:custos?|despesas?|conta|valor) (?:d[aeo]|com o) (?:${RIDE}|veterinari[oa]|reserva|resgate)`,
  // A sum that is asked for.
  `${ASKING}${gap(3)}(?:money|reward|recompensa)`,
  `(?:${ASKING}(?: me| us| uns)?|me da|(?:sinal|deposito) de) ${SUM}`,
  `(?:money|reward|recompensa)${gap(5)}(?:first|up ?front|in advance|before|antes|primeiro|adiantad[oa]|antecipad[oa]|de sinal|cair)`,
  `money${gap(2)}(?:(?:pra|para)${gap(1)}(?:devolver|entregar|liberar|reservar)|to (?:return|release|hold|get))`,
  `(?:money (?:for|pr[ao]|para|d[ao])|cover)${gap(2)}(?:${RIDE}|vet)`,
);

function plain(text) {
  const words = text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f\u200b-\u200d'’]/g, "")
    .replace(/(\d)[.,](?=\d)/g, "$1")
    .replace(/(?:\br)?[$€£] ?\d+|\b\d+ ?[$€£]/g, " money ")
    .replace(/[.!?\n]+/g, ".")
    .replace(/[^\w.]+/g, " ");
  return SPELLINGS.reduce((all, rule) => all.replace(...rule), words);
}

/**
 * What a message asks for that lost-pet scams do, in Portuguese or English: "code" for a
 * verification code, "money" for a payment in advance, or null.
 */
export function scamSign(text) {
  const words = plain(text).replace(HARMLESS, ".");
  if (words.match(ASKS_FOR_CODE)) return "code";
  return words.match(ASKS_FOR_MONEY) ? "money" : null;
}
