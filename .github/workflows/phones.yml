name: Build the phone apps

on: workflow_dispatch

permissions:
  contents: read

env:
  EXPO_NO_TELEMETRY: 1

jobs:
  android:
    runs-on: ubuntu-latest
    steps:
      - uses: actions/checkout@v4
      # An APK with another key can't update this one, and uninstalling deletes the journal.
      - name: Unpack your signing key
        env:
          KEYSTORE: ${{ secrets.KEYSTORE_BASE64 }}
        run: |
          if [ -z "$KEYSTORE" ]; then
            echo "::error::Set the secrets KEYSTORE_BASE64 and KEYSTORE_PASSWORD first. See docs/native.md."
            exit 1
          fi
          echo "$KEYSTORE" | base64 --decode > "$RUNNER_TEMP/whisky.keystore"
      - uses: actions/setup-node@v4
        with:
          node-version: 22
          cache: npm
      - uses: actions/setup-java@v4
        with:
          distribution: temurin
          java-version: 17
      - run: npm ci
      - name: Build the APK
        working-directory: android
        env:
          ORG_GRADLE_PROJECT_WHISKY_KEYSTORE: ${{ runner.temp }}/whisky.keystore
          ORG_GRADLE_PROJECT_WHISKY_KEYSTORE_PASSWORD: ${{ secrets.KEYSTORE_PASSWORD }}
          ORG_GRADLE_PROJECT_WHISKY_KEY_ALIAS: whisky
        run: ./gradlew assembleRelease -PreactNativeArchitectures=armeabi-v7a,arm64-v8a
      - uses: actions/upload-artifact@v4
        with:
          name: whisky-journal-apk
          path: android/app/build/outputs/apk/release/app-release.apk
          if-no-files-found: error

  ios-simulator:
    runs-on: macos-26
    steps:
      - uses: actions/checkout@v4
      - uses: actions/setup-node@v4
        with:
          node-version: 22
          cache: npm
      - run: npm ci
      - name: Build the app
        working-directory: ios
        run: |
          pod install
          xcodebuild -workspace WhiskyJournal.xcworkspace -scheme WhiskyJournal \
            -configuration Release -destination 'generic/platform=iOS Simulator' \
            -derivedDataPath "$RUNNER_TEMP/build" CODE_SIGNING_ALLOWED=NO build
          # An artifact's own zip would drop the files' permissions.
          tar -czf WhiskyJournal.tar.gz -C "$RUNNER_TEMP/build/Build/Products/Release-iphonesimulator" WhiskyJournal.app
      - uses: actions/upload-artifact@v4
        with:
          name: whisky-journal-simulator
          path: ios/WhiskyJournal.tar.gz
          if-no-files-found: error
