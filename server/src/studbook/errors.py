class OperatorError(Exception):
    """A failure that the operator can fix. Commands print its message without a traceback."""
