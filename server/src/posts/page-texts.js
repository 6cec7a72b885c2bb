import { LANGUAGES, WORDS } from "@lost-pet-map/core";

const PAGE_TEXTS = {
  en: {
    ...WORDS.en,
    locale: "en-GB",
    eventDate: { lost: "Last seen", found: "Found on" },
    invitation: {
      lost: "Seen this pet? Message the owner in the app.",
      found: "Is this your pet? Message the finder in the app.",
      available: "Can you offer a home? Ask about this pet in the app.",
      located: "This pet has been located. You can stop looking.",
      resolved: "This post is resolved. No more help is needed.",
    },
    photo: (number, total) => `Photo ${number} of ${total}`,
    openInApp: "Open in the app",
    openInBrowser: "Continue in the browser",
    gone: "This post is not available",
    goneDetail: "It may have been deleted. Other pets near you are on the map.",
    openMap: "Open the map",
  },
  pt: {
    ...WORDS.pt,
    locale: "pt-BR",
    eventDate: { lost: "Visto em", found: "Encontrado em" },
    invitation: {
      lost: "Viu este pet? Fale com o tutor pelo app.",
      found: "Este pet é seu? Fale pelo app com quem o encontrou.",
      available: "Pode oferecer um lar? Pergunte sobre este pet pelo app.",
      located: "Este pet foi localizado. Não precisa mais procurar.",
      resolved: "Este caso foi resolvido. Não é preciso mais ajuda.",
    },
    photo: (number, total) => `Foto ${number} de ${total}`,
    openInApp: "Abrir no app",
    openInBrowser: "Continuar no navegador",
    gone: "Esta publicação não está disponível",
    goneDetail:
      "Ela pode ter sido excluída. Veja no mapa outros pets perto de você.",
    openMap: "Abrir o mapa",
  },
};

/** The texts in the language that an Accept-Language header likes best, or in English. */
export function textsFor(acceptLanguage = "") {
  const [best] = acceptLanguage
    .toLowerCase()
    .split(",")
    .map((range) => ({
      language: range.trim().split(/[-_; ]/)[0],
      weight: Number(/q=([\d.]+)/.exec(range)?.[1] ?? 1),
    }))
    .filter(
      ({ language, weight }) => weight > 0 && LANGUAGES.includes(language),
    )
    .sort((a, b) => b.weight - a.weight);
  return PAGE_TEXTS[best?.language ?? "en"];
}
