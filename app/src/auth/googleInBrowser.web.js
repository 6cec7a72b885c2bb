let loading;

function loadScript() {
  loading ??= new Promise((resolve, reject) => {
    const script = document.createElement("script");
    script.src = "https://accounts.google.com/gsi/client";
    script.onload = resolve;
    script.onerror = () => {
      loading = null;
      reject(new Error("Google's script could not be loaded"));
    };
    document.head.append(script);
  });
  return loading;
}

/** Draws Google's own button, the only one that it gives an ID token to. */
export async function drawGoogleButton(element, { clientId, locale, onToken }) {
  await loadScript();
  const { id } = window.google.accounts;
  id.initialize({
    client_id: clientId,
    callback: ({ credential }) => onToken(credential),
  });
  id.renderButton(element, {
    size: "large",
    logo_alignment: "center",
    width: Math.min(element.offsetWidth, 400),
    locale,
  });
}
