"""The development server: a sample catalog, simulated markets and a stand-in app store."""
