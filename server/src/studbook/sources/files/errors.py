from studbook.errors import OperatorError


class MalformedFileError(OperatorError):
    """The file cannot be read with certainty, so none of it is imported."""
