"*.{js,mjs,cjs,ts,tsx}":
    - eslint --fix --no-warn-ignored
    - prettier --write
"*.{json,md,yaml,yml}":
    - prettier --write
