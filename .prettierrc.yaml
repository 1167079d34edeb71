endOfLine: lf
tabWidth: 4
semi: false
trailingComma: all
