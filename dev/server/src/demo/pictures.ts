import sharp from 'sharp';

function renderSvg(content: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 90 120">${content}</svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function drawSeascape(skyColor: string, kiteColor: string): Promise<Buffer> {
  return renderSvg(`
    <rect width="90" height="120" fill="${skyColor}"/>
    <circle cx="22" cy="62" r="11" fill="#FFF6DC"/>
    <path d="M0 78q25-6 45 0t45 0v42H0z" fill="#1798A8"/>
    <path d="M0 96q25 5 45 0t45 0v24H0z" fill="#0B5C70"/>
    <path d="M42 90 48 26M42 90 72 42" stroke="#FFF" stroke-width=".4"/>
    <path d="M48 26q22-8 24 16q-9-13-24-16z" fill="${kiteColor}"/>`);
}

export function drawPortrait(backgroundColor: string): Promise<Buffer> {
  return renderSvg(`
    <rect width="90" height="120" fill="${backgroundColor}"/>
    <ellipse cx="45" cy="116" rx="36" ry="38" fill="#0B5C70"/>
    <circle cx="45" cy="54" r="20" fill="#C98F62"/>
    <rect x="29" y="48" width="32" height="8" rx="4" fill="#0B2530"/>`);
}
