import assert from "node:assert/strict";
import { test } from "node:test";
import { scamSign } from "./scam.js";

const EXAMPLES = {
  code: [
    "I'll send you a verification code to prove you're the owner",
    "Tell me the 6-digit code you just got",
    "What’s the code?",
    "I need to verify you through Google Voice",
    "The zip code is 90806. Now read me the code I texted",
    "Me passa o CÓDIGO que chegou no seu celular",
    "vou te mandar um codigo por sms",
    "Diga-me o código de verificação",
    "Me fala os 6 dígitos que chegaram aí",
  ],
  money: [
    "Faz um PIX de 200 que eu levo ele aí",
    "Envie por MBWay, por favor",
    "Pode ser por MB WAY?",
    "Preciso de um depósito para reservar",
    "Só falta a taxa de transporte",
    "Manda R$150 pra gasolina",
    "Quero a recompensa antes de entregar",
    "Tem que pagar o veterinário",
    "I need a deposit to hold her",
    "Just cover the transport fee and he's yours",
    "She was hit by a car, there's a vet bill",
    "Send me €50 and I'll bring him",
    "You have to pay me first",
    "Zelle or Cash App?",
    "No adoption fee, only a deposit",
  ],
  null: [
    "",
    "The zip code is 90806",
    "Can you send me your zip code?",
    "What is the microchip code?",
    "I'll text you the gate code",
    "Tell me the code on her tag",
    "Qual é o código postal?",
    "Me passa o código do chip",
    "Can you send some pix of him?",
    "There is no adoption fee and no deposit",
    "Não precisa fazer pix, só quero ajudar",
    "Adoção sem taxa de entrega",
    "Vi um cachorro perto do depósito de gás",
    "Levei ao veterinário, ela está bem",
    "I took her to the vet first",
    "Never share a verification code",
    "O nome dela é Pixie",
    "Send a photo. Money is not the point",
  ],
};

for (const [sign, texts] of Object.entries(EXAMPLES)) {
  test(`messages whose scam sign is ${sign}`, () => {
    assert.deepEqual(
      texts.filter((text) => String(scamSign(text)) !== sign),
      [],
    );
  });
}
