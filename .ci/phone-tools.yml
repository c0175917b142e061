# The programs and headers that `npm run check:phones` and `npm run check:jni` need.
name: baretake-phone-tools
channels:
  - conda-forge
dependencies:
  - folly
  - kotlin=2.3
  - ktlint=1.8
