import { Markup, palette } from '@pilotlight/domain';

const { brand, success } = palette;

export const bookingStyles = new Markup(`<style>
h2 b{display:inline-block;width:26px;margin-right:8px;border-radius:50%;background:${brand.tint};color:${brand.dark};font-size:14px;line-height:26px;text-align:center;vertical-align:1px}
label small{float:right;font-weight:400;color:${palette.textMuted};font-size:14px}
[aria-invalid=true]:focus{outline:2px solid ${palette.danger.solid};outline-offset:-1px}
textarea{display:block;resize:vertical}
.day{display:grid;grid-template-columns:minmax(76px,.8fr) 1fr 1fr;gap:8px;align-items:center;margin-top:8px;line-height:1.3}
.day label{position:relative;margin:0}
.day input{position:absolute;inset:0;height:100%;margin:0;opacity:0;cursor:pointer}
.day span{display:grid;place-content:center;min-height:52px;padding:4px;border:1px solid ${palette.outline};border-radius:10px;font-size:15px;text-align:center}
.day i{font-size:13px;font-style:normal;font-weight:400}
.day :hover+span{background:${brand.tint}}
.day :checked+span{background:${brand.solid};border-color:${brand.solid};color:${palette.onBrand}}
.day :focus-visible+span{outline:2px solid ${brand.dark};outline-offset:2px}
.day span.muted{border:0;background:${palette.page};font-size:13px}
summary{margin-top:4px;padding:12px 0;color:${brand.solid};font-weight:600;cursor:pointer}
#located{margin:4px 0 0}
.aside{position:absolute;left:-999em}
.centered{text-align:center}
.tick{width:56px;margin:8px auto 12px;border-radius:50%;background:${success.tint};color:${success.solid};font-size:28px;line-height:56px}
dl{margin:0}dt{color:${palette.textMuted};font-size:14px}dd{margin:0;white-space:pre-line}dd+dt{margin-top:12px}
footer{margin:24px 0 32px}
</style>`);
