@font-face {
  font-family: 'Barlow Condensed';
  font-weight: 800;
  font-display: swap;
  src: url('barlow-condensed-800.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('inter-400.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('inter-600.woff2');
}

/* The colour tokens of the app's theme. */
:root {
  --background: #f6f5f1;
  --surface: #fff;
  --surface-raised: #ebe9e3;
  --border: #dddad2;
  --text: #131417;
  --text-muted: #5c616b;
  --accent: #ff6b1f;
  --on-accent: #140a03;
  --accent-text: #b03f00;
  --accent-surface: #ffe8d9;
  --gold: #835c00;
  --gold-surface: #fff0c2;
  --success: #0b6e3d;
  --success-surface: #d9f4e4;
  --danger: #b8232a;
  --danger-surface: #fde2e2;
  --display-font: 'Barlow Condensed', system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0e0f11;
    --surface: #191b1f;
    --surface-raised: #25282e;
    --border: #30343b;
    --text: #f5f4f0;
    --text-muted: #a0a5af;
    --accent-text: #ff8a4c;
    --accent-surface: #38200f;
    --gold: #ffc83d;
    --gold-surface: #30270e;
    --success: #45d68a;
    --success-surface: #11301f;
    --danger: #ff7a7a;
    --danger-surface: #3a1719;
  }
}
