name: CI

on:
    push:
        branches: [main]
    pull_request:

permissions:
    contents: read

jobs:
    checks:
        runs-on: ubuntu-latest
        timeout-minutes: 45
        strategy:
            fail-fast: false
            matrix:
                node: [20, 24]
        container:
            image: node:${{ matrix.node }}-bookworm
            options: --init --shm-size 1g
        steps:
            - uses: actions/checkout@v4
            - uses: mamba-org/setup-micromamba@v2
              with:
                  micromamba-binary-path: /usr/local/bin/micromamba
                  init-shell: none
            - run: bash .ci/run
